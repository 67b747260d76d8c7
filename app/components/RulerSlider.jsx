import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { MAX_POSITION } from "../../common/lensAxes.js";
import { adjustable } from "./adjustable.js";
import RulerScale, { TICK_COUNT } from "./RulerScale.jsx";
import styles, { END_INSET } from "./RulerSlider.styles.js";
import useDial from "./useDial.js";
import useSize from "./useSize.js";

const READER_STEP = Math.round(MAX_POSITION / 50);

export default function RulerSlider({
  name,
  text,
  map,
  position,
  disabled,
  onMove,
  onRelease,
}) {
  const [{ height }, handleLayout] = useSize();
  const length = Math.max(1, height - 2 * END_INSET);

  const travelOf = (event) => {
    "worklet";
    return (-event.changeY / length) * MAX_POSITION;
  };
  const { shown, gesture } = useDial({
    name,
    position,
    disabled,
    tickSpacing: MAX_POSITION / TICK_COUNT,
    travelOf,
    onMove,
    onRelease,
  });
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: (-shown.get() / MAX_POSITION) * length }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustable({
          name,
          text,
          position,
          disabled,
          step: READER_STEP,
          onRelease,
        })}
        onLayout={handleLayout}
        style={styles.track}
      >
        <View style={styles.scale}>
          <RulerScale map={map} length={length} />
        </View>
        {!disabled && (
          <Animated.View
            style={[styles.thumb, map && styles.besideMarks, lift]}
          >
            <View style={styles.line} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
