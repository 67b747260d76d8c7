import { StyleSheet } from "react-native";
import { card, colors, sizes, type } from "../theme.js";

export default StyleSheet.create({
  tile: { ...card, flexGrow: 1, gap: sizes.gap, padding: 13 },
  pressed: { backgroundColor: colors.pressed },
  label: type.row,
  off: { color: colors.muted },
  note: { ...type.note, marginTop: 2 },
});
