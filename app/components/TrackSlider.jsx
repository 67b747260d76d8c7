import Slider from "@react-native-community/slider";
import { colors } from "../theme.js";
import styles from "./TrackSlider.styles.js";

export default function TrackSlider(props) {
  return (
    <Slider
      step={1}
      thumbTintColor={colors.accent}
      minimumTrackTintColor={colors.outline}
      maximumTrackTintColor={colors.outline}
      style={styles.slider}
      {...props}
    />
  );
}
