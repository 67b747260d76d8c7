import { StyleSheet } from "react-native";
import { centred, colors, radii, sizes, type } from "../theme.js";

export default StyleSheet.create({
  button: {
    ...centred,
    flexDirection: "row",
    gap: 8,
    minWidth: sizes.touch,
    minHeight: sizes.button,
    paddingHorizontal: sizes.inset,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.recordingLine },
  plain: { minHeight: sizes.touch, paddingHorizontal: sizes.gap },
  tight: { flexShrink: 1 },
  disabled: { borderColor: colors.card, backgroundColor: colors.card },
  pressed: { opacity: 0.6 },
  label: { ...type.row, flexShrink: 1, textAlign: "center" },
});
