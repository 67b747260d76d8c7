import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  sliders: {
    flexDirection: "row",
    flexGrow: 1,
    justifyContent: "center",
    gap: sizes.gap,
  },
});
