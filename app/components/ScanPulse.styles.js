import { StyleSheet } from "react-native";
import { centred, colors, sizes, type } from "../theme.js";

const ring = (size, borderColor) => ({
  ...centred,
  width: size,
  height: size,
  borderRadius: size / 2,
  borderWidth: 1,
  borderColor,
});

export default StyleSheet.create({
  box: { alignItems: "center", gap: sizes.gap },
  outer: ring(160, colors.accentFaint),
  middle: ring(110, colors.accentLine),
  inner: { ...ring(60, colors.accent), backgroundColor: colors.accentTint },
  wave: { ...ring(160, colors.accent), position: "absolute" },
  still: { borderColor: colors.border, backgroundColor: colors.clear },
  caption: type.body,
});
