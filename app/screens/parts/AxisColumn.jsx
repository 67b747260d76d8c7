import { View } from "react-native";
import { MAX_POSITION } from "../../../common/lensAxes.js";
import Reading from "../../components/Reading.jsx";
import RulerSlider from "../../components/RulerSlider.jsx";
import useAxis from "../../hooks/useAxis.js";
import { AXIS_LABELS } from "../../utils/labels.js";
import { readingAtPosition } from "../../utils/lensCurve.js";
import styles from "./AxisColumn.styles.js";
import GoToMark from "./GoToMark.jsx";

function readingOf(map, position) {
  if (position === null) return null;
  if (map) return readingAtPosition(map, position);
  return `${Math.round((position / MAX_POSITION) * 100)} %`;
}

// Reads its own axis from the store, so a drag redraws this column alone.
export default function AxisColumn({ axis, map, lensMounted }) {
  const { position, drivable, onMove, onRelease } = useAxis(axis);
  const name = AXIS_LABELS[axis];
  const reading = readingOf(map, position);

  return (
    <View style={styles.column}>
      <Reading
        label={name}
        value={reading}
        labelStyle={styles.label}
        valueStyle={lensMounted && styles.lensValue}
      />
      <RulerSlider
        name={name}
        text={reading ?? "No reading"}
        map={map}
        position={position ?? 0}
        disabled={!drivable}
        onMove={onMove}
        onRelease={onRelease}
      />
      {lensMounted && (
        <GoToMark axis={axis} map={drivable ? map : null} onDrive={onRelease} />
      )}
    </View>
  );
}
