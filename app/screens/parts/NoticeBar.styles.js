import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme.js";

export default StyleSheet.create({
  bar: {
    marginHorizontal: sizes.margin,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  action: { minHeight: sizes.touch },
});
