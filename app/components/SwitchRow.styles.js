import { StyleSheet } from "react-native";

export default StyleSheet.create({
  picture: { pointerEvents: "none" },
});
