import { StyleSheet } from "react-native";
import { sizes, type } from "../theme.js";

export default StyleSheet.create({
  box: { gap: 6 },
  label: { ...type.note, fontWeight: "600" },
  line: { flexDirection: "row", gap: 8 },
  field: { flex: 1, minHeight: sizes.button },
});
