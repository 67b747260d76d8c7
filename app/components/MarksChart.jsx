import { Text, View } from "react-native";
import { MAX_POSITION } from "../../common/lensAxes.js";
import { countOf } from "../utils/labels.js";
import styles from "./MarksChart.styles.js";
import MarksPlot, { SIDE_INSET } from "./MarksPlot.jsx";
import useSize from "./useSize.js";

export default function MarksChart({ marks, unit, position, height }) {
  const [{ width }, handleLayout] = useSize();
  const needleX =
    SIDE_INSET + (position / MAX_POSITION) * (width - 2 * SIDE_INSET);
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${countOf(marks.length, "mark")}, value against motor position`}
      onLayout={handleLayout}
      style={[styles.chart, { height }]}
    >
      {width > 0 && (
        <MarksPlot marks={marks} unit={unit} width={width} height={height} />
      )}
      {marks.length > 0 ? (
        <View
          style={[styles.needle, { transform: [{ translateX: needleX }] }]}
        />
      ) : (
        <Text adjustsFontSizeToFit numberOfLines={3} style={styles.hint}>
          Turn the knob to a mark on the lens, type its value and tap Add Mark.
        </Text>
      )}
    </View>
  );
}
