import { useRef, useState } from "react";
import { Text, View } from "react-native";
import { formatPosition } from "../utils/valueFormat.js";
import { adjustable, withinTravel } from "./adjustable.js";
import styles from "./FineControl.styles.js";
import TrackSlider from "./TrackSlider.jsx";

// One step of the slider is one motor position.
const REACH = 64;

// Nudges the position by how far the thumb slides, then centres the thumb.
export default function FineControl({ position, onMove, onRelease }) {
  const slide = useRef(null);
  const [slideCount, setSlideCount] = useState(0);

  // Android's thumb jumps to a tap, so the first value only sets the origin.
  function handleChange(value) {
    if (!slide.current) {
      slide.current = { offset: position - value, last: null };
      return;
    }
    slide.current.last = withinTravel(slide.current.offset + value);
    onMove(slide.current.last);
  }

  function handleStart() {
    slide.current = null;
  }

  function handleComplete() {
    const last = slide.current?.last ?? null;
    slide.current = null;
    if (last !== null) onRelease(last);
    setSlideCount(slideCount + 1);
  }

  const text = `Position ${formatPosition(position)}`;
  return (
    <View
      {...adjustable({
        name: "Fine control",
        text,
        position,
        step: 1,
        onRelease,
      })}
      style={styles.row}
    >
      <Text style={styles.label}>Fine</Text>
      <View aria-hidden style={styles.track}>
        <TrackSlider
          key={slideCount}
          testID="fine slider"
          value={REACH}
          maximumValue={2 * REACH}
          onSlidingStart={handleStart}
          onValueChange={handleChange}
          onSlidingComplete={handleComplete}
        />
      </View>
    </View>
  );
}
