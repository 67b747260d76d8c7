import { Text, View } from "react-native";
import { colors } from "../theme.js";
import styles from "./ErrorText.styles.js";
import Icon from "./Icon.jsx";
import useAnnouncement from "./useAnnouncement.js";

export default function ErrorText({ message, style }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={[styles.line, style]}>
      <Icon name="alert-circle-outline" size={16} color={colors.error} />
      <Text style={styles.text}>{message}</Text>
    </View>
  );
}
