import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  header: { gap: sizes.gap, marginBottom: sizes.gap },
});
