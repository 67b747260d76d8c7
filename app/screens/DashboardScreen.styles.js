import { StyleSheet } from "react-native";
import { centred, colors, sizes, type } from "../theme.js";

export default StyleSheet.create({
  camera: { flexGrow: 1, justifyContent: "center", gap: sizes.gap },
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
