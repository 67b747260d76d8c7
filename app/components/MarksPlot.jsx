import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { colors } from "../theme.js";
import { plotMarks, thinOut } from "../utils/chartLayout.js";
import { formatTick } from "../utils/valueFormat.js";
import styles, { LABEL_WIDTH } from "./MarksPlot.styles.js";

export const SIDE_INSET = 22;
const TOP_INSET = 28;
const BOTTOM_INSET = 16;
const CROWDED_FROM = 24;

export default function MarksPlot({ marks, unit, width, height }) {
  const points = plotMarks(marks).map((mark) => ({
    ...mark,
    x: SIDE_INSET + mark.across * (width - 2 * SIDE_INSET),
    y: TOP_INSET + (1 - mark.up) * (height - TOP_INSET - BOTTOM_INSET),
  }));
  const labelled = thinOut(
    points,
    (a, b) =>
      Math.abs(a.x - b.x) < LABEL_WIDTH * 0.7 && Math.abs(a.y - b.y) < 16,
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {points.slice(1).map((to, index) => {
          const from = points[index];
          const toInfinity = from.value + to.value === Infinity;
          return (
            <Line
              key={to.id}
              x1={from.x}
              y1={from.y}
              x2={to.x}
              y2={to.y}
              stroke={colors.accent}
              strokeWidth={2}
              strokeDasharray={toInfinity ? "3 5" : undefined}
            />
          );
        })}
        {points.map(({ id, x, y }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={marks.length < CROWDED_FROM ? 4 : 2}
            fill={colors.accent}
          />
        ))}
      </Svg>
      {labelled.map(({ id, x, y, value }) => (
        <Text
          key={id}
          allowFontScaling={false}
          style={[styles.label, { left: x, top: y }]}
        >
          {formatTick(value, unit)}
        </Text>
      ))}
    </View>
  );
}
