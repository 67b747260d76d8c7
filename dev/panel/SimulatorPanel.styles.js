import { StyleSheet } from "react-native";
import { centred, colors, sizes } from "../../app/theme.js";

export default StyleSheet.create({
  handle: {
    ...centred,
    position: "absolute",
    top: "42%",
    right: 0,
    width: sizes.margin - 2,
    height: 72,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.outline,
  },
  handleText: {
    color: colors.text,
    fontSize: 10,
    fontWeight: "700",
    textAlign: "center",
  },
  panel: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: 290,
    borderLeftWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  content: { gap: sizes.gap, padding: sizes.gap },
});
