import { StyleSheet } from "react-native";
import { centred, colors, type } from "../theme.js";

export default StyleSheet.create({
  button: {
    alignSelf: "center",
    alignItems: "center",
    gap: 14,
    paddingTop: 14,
  },
  pressed: { opacity: 0.6 },
  ring: {
    ...centred,
    width: 96,
    height: 96,
    borderRadius: 36,
    borderWidth: 4,
    borderColor: colors.accent,
    boxShadow: `0 0 20px ${colors.accentLine}`,
  },
  rollingRing: {
    borderColor: colors.recording,
    boxShadow: `0 0 24px ${colors.recording}`,
  },
  offRing: { borderColor: colors.outline, boxShadow: `0 0 0 ${colors.clear}` },
  dot: {
    ...centred,
    width: 58,
    height: 58,
    borderRadius: 29,
    backgroundColor: colors.recording,
  },
  rec: { color: colors.page, fontSize: 15, fontWeight: "800" },
  square: {
    width: 36,
    height: 36,
    borderRadius: 9,
    backgroundColor: colors.recording,
  },
  caption: { ...type.header, fontSize: 16, textAlign: "center" },
  rollingCaption: { color: colors.error },
});
