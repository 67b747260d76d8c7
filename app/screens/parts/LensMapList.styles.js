import { StyleSheet } from "react-native";
import { sizes } from "../../theme.js";

export default StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  side: { width: "40%", marginRight: -sizes.margin },
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: sizes.margin,
    paddingVertical: sizes.inset,
  },
});
