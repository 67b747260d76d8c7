import { StyleSheet } from "react-native";
import { sizes } from "../../theme.js";

export default StyleSheet.create({
  warning: { paddingHorizontal: sizes.inset, paddingBottom: sizes.gap },
});
