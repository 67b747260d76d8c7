import { StyleSheet } from "react-native";
import { type } from "../theme.js";

export default StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: 4 },
  label: { ...type.note, fontWeight: "600" },
});
