import { StyleSheet } from "react-native";
import { centred, sizes, type } from "../theme.js";

export default StyleSheet.create({
  box: { ...centred, flexGrow: 1, gap: 12, paddingVertical: 28 },
  title: { ...type.header, textAlign: "center" },
  message: { ...type.body, maxWidth: 340, textAlign: "center" },
  actions: { gap: sizes.gap, minWidth: 220, marginTop: 6 },
});
