import { ActivityIndicator } from "react-native";
import { colors } from "../theme.js";

export default function Spinner({ label, color = colors.accent }) {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={color}
    />
  );
}
