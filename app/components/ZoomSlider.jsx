import { View } from "react-native";
import TrackSlider from "./TrackSlider.jsx";
import styles from "./ZoomSlider.styles.js";

export default function ZoomSlider({ range: { min, max }, value, onChange }) {
  const withinRange = (mm) => Math.min(max, Math.max(min, mm));
  return (
    <View style={styles.row}>
      <TrackSlider
        aria-label="Zoom"
        minimumValue={Math.floor(min)}
        maximumValue={Math.ceil(max)}
        value={withinRange(value ?? min)}
        onValueChange={(mm) => onChange(withinRange(mm))}
      />
    </View>
  );
}
