import { Text, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { MAX_POSITION } from "../../common/lensAxes.js";
import { colors, TIGHT_TEXT_SCALE } from "../theme.js";
import { KNOB_TICKS, knobTicks, turnsOf } from "../utils/knobGeometry.js";
import { formatPosition } from "../utils/valueFormat.js";
import { adjustable } from "./adjustable.js";
import styles from "./Knob.styles.js";
import useDial from "./useDial.js";

const POSITIONS_PER_TURN = (MAX_POSITION + 1) / 2;
const TICK_SPACING = POSITIONS_PER_TURN / KNOB_TICKS;
const { major, minor } = knobTicks();
const FITTED = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: TIGHT_TEXT_SCALE,
};

export default function Knob({
  name,
  size,
  reading,
  position,
  onMove,
  onRelease,
}) {
  const travelOf = (event) => {
    "worklet";
    return turnsOf(event, size / 2) * POSITIONS_PER_TURN;
  };
  const { shown, gesture } = useDial({
    name,
    position,
    tickSpacing: TICK_SPACING,
    travelOf,
    onMove,
    onRelease,
  });
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(shown.get() / POSITIONS_PER_TURN) * 360}deg` }],
  }));

  const caption = `Position ${formatPosition(position)}`;
  const text = reading ? `${reading}, ${caption}` : caption;
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustable({
          name,
          text,
          position,
          step: Math.round(TICK_SPACING),
          onRelease,
        })}
        style={[styles.knob, { width: size, height: size }]}
      >
        <Animated.View style={[styles.ring, turn]}>
          <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
            <Path d={minor} stroke={colors.outline} strokeWidth={1.4} />
            <Path d={major} stroke={colors.muted} strokeWidth={1.8} />
          </Svg>
        </Animated.View>
        <View style={styles.face}>
          <Text {...FITTED} style={styles.reading}>
            {reading ?? "–"}
          </Text>
          <Text {...FITTED} style={styles.caption}>
            {caption}
          </Text>
        </View>
        <View style={styles.needle} />
      </View>
    </GestureDetector>
  );
}
