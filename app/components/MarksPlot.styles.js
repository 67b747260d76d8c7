import { StyleSheet } from "react-native";
import { type } from "../theme.js";

export const LABEL_WIDTH = 64;

export default StyleSheet.create({
  label: {
    ...type.tick,
    position: "absolute",
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -22,
    textAlign: "center",
  },
});
