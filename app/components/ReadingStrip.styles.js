import { StyleSheet } from "react-native";
import { colors, radii } from "../theme.js";

export default StyleSheet.create({
  strip: {
    flexDirection: "row",
    paddingVertical: 10,
    borderRadius: radii.strip,
    backgroundColor: colors.input,
  },
  cell: { flex: 1 },
});
