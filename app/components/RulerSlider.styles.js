import { StyleSheet } from "react-native";
import { card, colors, radii } from "../theme.js";

export const END_INSET = 24;
const THUMB_HEIGHT = 36;
const INSET_WITHIN_BORDER = END_INSET - card.borderWidth;

export default StyleSheet.create({
  track: { ...card, flexGrow: 1, minHeight: 180 },
  scale: {
    position: "absolute",
    top: INSET_WITHIN_BORDER,
    bottom: INSET_WITHIN_BORDER,
    left: 10,
    right: 10,
  },
  thumb: {
    position: "absolute",
    left: 4,
    right: 4,
    bottom: INSET_WITHIN_BORDER - THUMB_HEIGHT / 2,
    height: THUMB_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentFaint,
  },
  besideMarks: { right: 46 },
  line: { height: 2, borderRadius: 1, backgroundColor: colors.accent },
});
