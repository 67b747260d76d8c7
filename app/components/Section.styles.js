import { StyleSheet } from "react-native";
import { card, colors } from "../theme.js";

export default StyleSheet.create({
  card,
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
