import { Text, View } from "react-native";
import styles from "./Reading.styles.js";

export default function Reading({ label, value, labelStyle, valueStyle }) {
  return (
    <View
      accessible
      aria-label={`${label}, ${value ?? "none"}`}
      style={styles.reading}
    >
      <Text style={[styles.label, labelStyle]}>{label}</Text>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.value, valueStyle]}
      >
        {value ?? "–"}
      </Text>
    </View>
  );
}
