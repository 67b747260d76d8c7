import { StyleSheet } from "react-native";
import { colors, type } from "../theme.js";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  left: { minWidth: 88, alignItems: "flex-start" },
  right: { minWidth: 88, alignItems: "flex-end" },
  title: { ...type.header, flex: 1, textAlign: "center" },
});
