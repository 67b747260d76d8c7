import { StyleSheet } from "react-native";
import { centred, colors, radii, sizes } from "../theme.js";

export default StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  target: { minWidth: sizes.touch, minHeight: sizes.touch, padding: 3 },
  pressed: { opacity: 0.6 },
  segment: {
    ...centred,
    flexGrow: 1,
    paddingHorizontal: 9,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  chosen: {
    borderColor: colors.accentLine,
    backgroundColor: colors.accentTint,
  },
  label: { color: colors.muted, fontSize: 13, fontWeight: "600" },
  chosenLabel: { color: colors.accent },
});
