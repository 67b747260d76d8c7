import { StyleSheet } from "react-native";
import { colors, type } from "../theme.js";

export const LABEL_HEIGHT = type.tick.lineHeight;

export default StyleSheet.create({
  tick: {
    position: "absolute",
    width: 12,
    height: 1.5,
    marginBottom: -0.75,
    backgroundColor: colors.outline,
  },
  major: { width: 20, backgroundColor: colors.muted },
  mark: {
    position: "absolute",
    right: -10,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    height: LABEL_HEIGHT,
    marginBottom: -LABEL_HEIGHT / 2,
  },
  label: { ...type.tick, color: colors.text },
  notch: { width: 4, height: 1.5, backgroundColor: colors.accent },
});
