import { StyleSheet } from "react-native";
import { sizes } from "../../theme.js";

export default StyleSheet.create({
  content: { gap: sizes.gap, padding: sizes.margin },
  header: { gap: sizes.gap },
  heading: { paddingBottom: 0 },
});
