import { StyleSheet } from "react-native";
import { card, centred, colors, type } from "../theme.js";

export default StyleSheet.create({
  chart: { ...card, ...centred },
  needle: {
    position: "absolute",
    left: -1,
    top: 8,
    bottom: 8,
    width: 2,
    backgroundColor: colors.recording,
  },
  hint: {
    ...type.body,
    maxWidth: 270,
    textAlign: "center",
  },
});
