import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  content: { gap: sizes.gap, padding: sizes.margin },
  hint: { textAlign: "center" },
});
