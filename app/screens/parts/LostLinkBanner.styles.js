import { StyleSheet } from "react-native";
import { colors, sizes, type } from "../../theme.js";

export default StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.gap,
    paddingLeft: sizes.margin,
    paddingRight: 8,
    paddingVertical: 4,
    backgroundColor: colors.recordingTint,
  },
  text: { ...type.note, flex: 1, color: colors.text, fontSize: 13 },
});
