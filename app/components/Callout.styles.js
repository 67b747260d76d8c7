import { StyleSheet } from "react-native";
import { colors, radii, sizes, type } from "../theme.js";

export default StyleSheet.create({
  box: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 9,
    paddingHorizontal: sizes.inset,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentTint,
  },
  message: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    gap: 9,
    maxWidth: "100%",
  },
  text: {
    ...type.note,
    flexShrink: 1,
    paddingVertical: 12,
    color: colors.text,
    fontSize: 13,
    lineHeight: 18,
  },
  action: { paddingHorizontal: 0 },
});
