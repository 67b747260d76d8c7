import { StyleSheet } from "react-native";
import { type } from "../theme.js";

export default StyleSheet.create({
  reading: { alignItems: "center" },
  label: { ...type.note, textAlign: "center" },
  value: type.reading,
});
