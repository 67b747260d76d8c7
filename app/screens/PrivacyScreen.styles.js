import { StyleSheet } from "react-native";
import { colors } from "../theme.js";

export default StyleSheet.create({
  text: { paddingHorizontal: 4, color: colors.text },
});
