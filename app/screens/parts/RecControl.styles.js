import { StyleSheet } from "react-native";
import { sizes } from "../../theme.js";

export default StyleSheet.create({
  control: { gap: sizes.gap, paddingBottom: 8 },
  choices: { flexDirection: "row", justifyContent: "center", gap: sizes.gap },
  choice: { minWidth: 110 },
  error: { justifyContent: "center" },
});
