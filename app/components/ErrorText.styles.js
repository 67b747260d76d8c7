import { StyleSheet } from "react-native";
import { colors, type } from "../theme.js";

export default StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
  text: { ...type.note, flexShrink: 1, color: colors.error, fontSize: 13 },
});
