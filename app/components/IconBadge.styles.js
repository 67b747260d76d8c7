import { StyleSheet } from "react-native";
import { centred, colors, radii } from "../theme.js";

export default StyleSheet.create({
  badge: {
    ...centred,
    width: 38,
    height: 38,
    borderRadius: radii.input,
    backgroundColor: colors.accentTint,
  },
  muted: { backgroundColor: colors.input },
});
