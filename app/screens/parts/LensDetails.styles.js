import { StyleSheet } from "react-native";
import { sizes } from "../../theme.js";

export default StyleSheet.create({
  names: { gap: sizes.gap, padding: sizes.inset },
});
