import { StyleSheet } from "react-native";
import { colors, radii } from "../theme.js";

export default StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  field: { flex: 1, paddingHorizontal: 8 },
});
