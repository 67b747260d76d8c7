import { StyleSheet } from "react-native";
import { centred, colors, type } from "../theme.js";

export default StyleSheet.create({
  link: { ...centred, flexDirection: "row", gap: 7 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.muted,
  },
  connected: { backgroundColor: colors.connected },
  linkText: { ...type.body, flexShrink: 1 },
});
