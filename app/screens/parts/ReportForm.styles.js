import { StyleSheet } from "react-native";

export default StyleSheet.create({
  text: {
    minHeight: 130,
    maxHeight: 220,
    paddingTop: 12,
    textAlignVertical: "top",
  },
  count: { marginTop: -4, textAlign: "right" },
});
