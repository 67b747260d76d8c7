import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../theme.js";

export default function Icon({ name, size = 20, color = colors.muted }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
