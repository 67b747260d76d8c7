import { View } from "react-native";
import Reading from "./Reading.jsx";
import styles from "./ReadingStrip.styles.js";

// `readings` maps each label to its value.
export default function ReadingStrip({ readings }) {
  return (
    <View style={styles.strip}>
      {Object.entries(readings).map(([label, value]) => (
        <View key={label} style={styles.cell}>
          <Reading label={label} value={value} />
        </View>
      ))}
    </View>
  );
}
