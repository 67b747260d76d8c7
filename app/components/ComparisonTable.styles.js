import { StyleSheet } from "react-native";
import { colors, sizes, type } from "../theme.js";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: sizes.inset,
    paddingVertical: 9,
  },
  label: { ...type.note, flex: 3 },
  cell: { ...type.body, flex: 4, color: colors.text },
  head: type.section,
  differs: { color: colors.accent, fontWeight: "600" },
});
