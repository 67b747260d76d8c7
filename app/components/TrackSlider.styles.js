import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  slider: { height: sizes.touch },
});
