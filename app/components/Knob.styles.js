import { StyleSheet } from "react-native";
import { centred, colors, type } from "../theme.js";

export default StyleSheet.create({
  knob: {
    ...centred,
    alignSelf: "center",
    marginTop: 6,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  ring: { position: "absolute", width: "100%", height: "100%" },
  face: {
    ...centred,
    width: "70%",
    height: "70%",
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: 999,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.page,
    boxShadow: `0 0 16px ${colors.accentLine}`,
  },
  reading: type.reading,
  caption: { ...type.note, fontVariant: ["tabular-nums"] },
  needle: {
    position: "absolute",
    top: -8,
    width: 2,
    height: 28,
    borderRadius: 1,
    backgroundColor: colors.recording,
  },
});
