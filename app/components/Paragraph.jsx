import { Text } from "react-native";
import { type } from "../theme.js";

export default function Paragraph({ children, small, style }) {
  return <Text style={[small ? type.note : type.body, style]}>{children}</Text>;
}
