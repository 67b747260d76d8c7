import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  sideBySide: { flexDirection: "row", gap: sizes.margin },
  column: { gap: sizes.gap },
  half: { flex: 1 },
});
