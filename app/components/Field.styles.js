import { StyleSheet } from "react-native";
import { colors, radii, sizes, type } from "../theme.js";

export default StyleSheet.create({
  field: {
    ...type.input,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.error },
});
