import { StyleSheet } from "react-native";

export default StyleSheet.create({
  column: { flex: 1, maxWidth: 320, gap: 6 },
  label: { textTransform: "uppercase" },
  lensValue: { fontSize: 20 },
});
