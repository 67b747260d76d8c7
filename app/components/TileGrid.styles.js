import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: sizes.gap },
});
