import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";

export default StyleSheet.create({
  entry: { gap: 6 },
  line: { flexDirection: "row", gap: 5 },
  field: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: 68,
    minHeight: sizes.button,
    paddingHorizontal: 9,
  },
  below: { paddingHorizontal: 4 },
});
