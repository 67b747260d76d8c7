import { StyleSheet } from "react-native";
import { colors, radii } from "../theme.js";

export default StyleSheet.create({
  keys: { flexDirection: "row", gap: 5 },
  key: {
    paddingHorizontal: 0,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  sign: { fontSize: 22 },
});
