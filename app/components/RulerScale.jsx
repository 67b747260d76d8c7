import { Text, View } from "react-native";
import { MAX_POSITION } from "../../common/lensAxes.js";
import { thinOut } from "../utils/chartLayout.js";
import { formatTick } from "../utils/valueFormat.js";
import styles, { LABEL_HEIGHT } from "./RulerScale.styles.js";

export const TICK_COUNT = 30;
const TICKS = Array.from({ length: TICK_COUNT + 1 }, (_, index) => index);

export default function RulerScale({ map, length }) {
  const marks = (map?.marks ?? []).map((mark) => ({
    ...mark,
    y: (mark.position / MAX_POSITION) * length,
  }));
  const labelled = thinOut(marks, (a, b) => Math.abs(a.y - b.y) < LABEL_HEIGHT);

  return (
    <>
      {TICKS.map((tick) => (
        <View
          key={tick}
          style={[
            styles.tick,
            tick % 5 === 0 && styles.major,
            { bottom: (tick / TICK_COUNT) * length },
          ]}
        />
      ))}
      {marks.map((mark) => (
        <View key={mark.id} style={[styles.mark, { bottom: mark.y }]}>
          {labelled.includes(mark) && (
            <Text allowFontScaling={false} style={styles.label}>
              {formatTick(mark.value, map.unit)}
            </Text>
          )}
          <View style={styles.notch} />
        </View>
      ))}
    </>
  );
}
