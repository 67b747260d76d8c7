import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  row: { paddingHorizontal: sizes.inset },
});
