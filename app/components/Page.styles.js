import { StyleSheet } from "react-native";
import { colors, sizes } from "../theme.js";

export default StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  overlay: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: sizes.margin,
    paddingVertical: 6,
    backgroundColor: colors.page,
  },
  content: {
    flexGrow: 1,
    gap: sizes.gap,
    paddingHorizontal: sizes.margin,
    paddingVertical: sizes.inset,
  },
});
