import { StyleSheet } from "react-native";
import { card, colors, sizes, type } from "../theme.js";

export default StyleSheet.create({
  card: {
    ...card,
    gap: 7,
    paddingHorizontal: sizes.inset,
    paddingTop: 18,
    paddingBottom: 9,
  },
  stage: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  zone: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentFaint,
  },
  endless: { borderRightWidth: 0 },
  subject: { position: "absolute", bottom: 0, width: 52, marginLeft: -26 },
  caption: { ...type.note, fontWeight: "600", textAlign: "center" },
  sharp: { color: colors.accent },
});
