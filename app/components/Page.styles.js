import { StyleSheet } from "react-native";
import { colors, sizes } from "../theme.js";

export default StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: sizes.gap,
    paddingHorizontal: sizes.margin,
    paddingVertical: sizes.inset,
  },
});
