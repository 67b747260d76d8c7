import { useRef } from "react";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import Button from "../../components/Button.jsx";
import Callout from "../../components/Callout.jsx";
import FineControl from "../../components/FineControl.jsx";
import Knob from "../../components/Knob.jsx";
import MarkEntry from "../../components/MarkEntry.jsx";
import MarksChart from "../../components/MarksChart.jsx";
import useKnob from "../../hooks/useKnob.js";
import useMarkEntry from "../../hooks/useMarkEntry.js";
import useServices from "../../hooks/useServices.js";
import { AXIS_LABELS } from "../../utils/labels.js";
import { readingAtPosition } from "../../utils/lensCurve.js";
import { unitOf } from "../../utils/lensDraft.js";
import CalibrationNote from "./CalibrationNote.jsx";
import MotorErrors from "./MotorErrors.jsx";

// At this share, knob, fine control and field all fit above the keyboard.
const KNOB_SHARE_OF_HEIGHT = 0.26;
const CHART_SHARE_OF_KNOB = 0.56;
const SMALLEST_KNOB = 164;

export default function MappingDial({ draft, freeKnob, onChange }) {
  const { newId } = useServices();
  const { axis, marks, curve } = draft;
  const unit = unitOf(draft);
  const { position, drivable, calibration, onMove, onRelease } = useKnob(
    axis,
    freeKnob,
  );
  const entry = useMarkEntry(draft, onChange);
  const field = useRef(null);
  const { height } = useWindowDimensions();
  const size = Math.max(
    SMALLEST_KNOB,
    Math.round(height * KNOB_SHARE_OF_HEIGHT),
  );
  const calibrated = calibration === "done";

  function handleAdd() {
    field.current.focus();
    if (!entry.checkKnob() || !entry.place({ id: newId(), position })) return;
    entry.type("");
    AccessibilityInfo.announceForAccessibility("Mark added");
  }

  return (
    <>
      <CalibrationNote axis={axis} calibration={calibration} />
      {!drivable && calibrated && (
        <Callout
          message={`No motor is moving: no ${axis} motor is connected.`}
        />
      )}
      <MarksChart
        marks={marks}
        unit={unit}
        position={position}
        height={size * CHART_SHARE_OF_KNOB}
      />
      {/* The key ends a free drag when the motor comes back, or it would jump. */}
      <View key={`${axis} ${drivable}`}>
        <Knob
          name={`${AXIS_LABELS[axis]} knob`}
          size={size}
          reading={
            calibrated
              ? readingAtPosition({ marks, unit, curve }, position)
              : null
          }
          position={position}
          onMove={onMove}
          onRelease={onRelease}
        />
        <FineControl
          position={position}
          onMove={onMove}
          onRelease={onRelease}
        />
      </View>
      <MotorErrors axes={[axis]} />
      <MarkEntry
        name="Mark value"
        unit={unit}
        text={entry.text}
        error={entry.error}
        fieldRef={field}
        onChangeText={entry.type}
        onSubmit={handleAdd}
      >
        <Button tight label="Add Mark" kind="primary" onPress={handleAdd} />
      </MarkEntry>
    </>
  );
}
