import { useEffect } from "react";
import { Text, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { colors } from "../theme.js";
import Icon from "./Icon.jsx";
import styles from "./ScanPulse.styles.js";

const PULSE_MS = 2200;

export default function ScanPulse({ active, caption }) {
  const reducedMotion = useReducedMotion();
  return (
    <View style={styles.box}>
      <View style={[styles.outer, !active && styles.still]}>
        {active && !reducedMotion && <Wave />}
        <View style={[styles.middle, !active && styles.still]}>
          <View style={[styles.inner, !active && styles.still]}>
            <Icon
              name="bluetooth-outline"
              size={26}
              color={active ? colors.accent : colors.muted}
            />
          </View>
        </View>
      </View>
      <Text style={styles.caption}>{caption}</Text>
    </View>
  );
}

function Wave() {
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1));
  }, [spread]);
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - spread.get(),
    transform: [{ scale: 0.38 + 0.62 * spread.get() }],
  }));
  return <Animated.View testID="scan wave" style={[styles.wave, motion]} />;
}
