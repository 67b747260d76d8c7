import { StyleSheet } from "react-native";
import { colors, radii, sizes, type } from "../theme.js";

export default StyleSheet.create({
  dialog: {
    alignSelf: "center",
    marginHorizontal: 0,
    marginTop: 0,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: {
    ...type.header,
    marginTop: 20,
    marginBottom: 12,
    marginHorizontal: 20,
  },
  content: { gap: sizes.gap, paddingHorizontal: 20 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: sizes.gap,
    paddingHorizontal: 20,
    paddingVertical: sizes.inset,
  },
});
