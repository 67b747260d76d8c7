import { StyleSheet } from "react-native";
import { type } from "../theme.js";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 4 },
  label: type.note,
  track: { flex: 1 },
});
