import { StyleSheet } from "react-native";
import { type } from "../theme.js";

export default StyleSheet.create({
  heading: {
    ...type.section,
    paddingHorizontal: 4,
    paddingTop: 8,
    paddingBottom: 9,
  },
});
