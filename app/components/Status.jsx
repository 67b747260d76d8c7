import { Text, View } from "react-native";
import { colors } from "../theme.js";
import Icon from "./Icon.jsx";
import styles from "./Status.styles.js";

const TONES = {
  good: { color: colors.connected, icon: "checkmark-circle-outline" },
  waiting: { color: colors.accent, icon: "time-outline" },
  warning: { color: colors.accent, icon: "warning-outline" },
  bad: { color: colors.error, icon: "alert-circle-outline" },
  quiet: { color: colors.muted, icon: "phone-portrait-outline" },
};

export default function Status({ tone, label }) {
  const { color, icon } = TONES[tone];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={15} color={color} />
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}
