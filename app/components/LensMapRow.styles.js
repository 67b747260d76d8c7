import { StyleSheet } from "react-native";
import { colors, radii } from "../theme.js";

export default StyleSheet.create({
  // The rows of a virtualised list draw their card between them.
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: 10,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  front: {
    flexDirection: "row",
    paddingRight: 4,
    backgroundColor: colors.card,
  },
  main: { flex: 1, marginRight: -10 },
  behind: { backgroundColor: colors.recordingTint },
  delete: { flex: 1, minWidth: 88, borderWidth: 0 },
});
