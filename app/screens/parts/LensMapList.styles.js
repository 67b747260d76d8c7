import { StyleSheet } from "react-native";
import { sizes } from "../../theme.js";

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: sizes.margin,
    paddingVertical: sizes.inset,
  },
});
