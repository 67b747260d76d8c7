import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  list: { flexShrink: 1, paddingHorizontal: 6 },
  search: { marginHorizontal: sizes.inset, marginBottom: 6 },
});
