import { StyleSheet } from "react-native";
import { colors, sizes, type } from "../theme.js";

export default StyleSheet.create({
  // With large text or a long value, the end wraps onto a line of its own.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: 12,
    rowGap: 4,
    minHeight: sizes.row,
    paddingHorizontal: sizes.inset,
    paddingVertical: 7,
  },
  withIcon: { minHeight: sizes.iconRow },
  pressed: { backgroundColor: colors.pressed },
  start: { flexDirection: "row", alignItems: "center", flexGrow: 1 },
  text: { flex: 1, gap: 2, paddingVertical: 3 },
  label: type.row,
  off: { color: colors.muted },
  note: type.note,
  end: { flexDirection: "row", alignItems: "center", gap: 8, maxWidth: "100%" },
  value: { ...type.value, flexShrink: 1, textAlign: "right" },
  error: { paddingHorizontal: sizes.inset, paddingBottom: sizes.gap },
});
