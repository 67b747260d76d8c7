import { useState } from "react";
import Button from "../components/Button.jsx";
import Callout from "../components/Callout.jsx";
import ConfirmDialog from "../components/ConfirmDialog.jsx";
import Paragraph from "../components/Paragraph.jsx";
import Row from "../components/Row.jsx";
import Section from "../components/Section.jsx";
import useDevice from "../hooks/useDevice.js";
import { AXIS_LABELS, CALIBRATION_LABELS } from "../utils/labels.js";
import {
  fittedMotors,
  isReceiver,
  mayBeRecording,
  slotCalibration,
} from "../utils/receiverState.js";
import AwaitingDevice from "./parts/AwaitingDevice.jsx";
import Screen from "./parts/Screen.jsx";

const WARNING =
  "The motor will turn the ring to both of its ends. Keep hands and cables clear, and use it only on a ring with hard stops.";

export default function CalibrationScreen() {
  const { reported } = useDevice("connection");
  const { starting, errors, start, stop } = useDevice("calibration");
  const { status } = useDevice("recording");
  const [askingSlot, setAskingSlot] = useState(null);
  if (!isReceiver(reported)) {
    // The question must not come back by itself with the link.
    if (askingSlot) setAskingSlot(null);
    return <AwaitingDevice title="Calibration" />;
  }

  const recording = mayBeRecording(status);
  const cameraUnsure = status === "unknown" && reported.cameraType !== "none";

  function renderMotor({ slot, motorClass }) {
    const calibration = slotCalibration(reported, slot);
    const busy = calibration === "running" || slot in starting;
    return (
      <Row
        key={slot}
        icon="cog-outline"
        label={`Motor ${slot} · ${AXIS_LABELS[motorClass]}`}
        note={CALIBRATION_LABELS[calibration]}
        busy={busy}
        error={errors[slot]}
      >
        {busy ? (
          <Button
            label="Stop"
            name={`Stop Motor ${slot}`}
            kind="danger"
            onPress={() => stop(slot)}
          />
        ) : (
          <Button
            label="Calibrate"
            name={`Calibrate Motor ${slot}`}
            disabled={recording}
            onPress={() => setAskingSlot(slot)}
          />
        )}
      </Row>
    );
  }

  return (
    <Screen title="Calibration">
      <Paragraph>
        A motor has to find the ends of its ring before a lens map can be
        trusted. Calibrate after a lens change or a slipped gear.
      </Paragraph>
      {recording && (
        <Callout
          icon="videocam-outline"
          message="Calibration is off while the camera is recording."
        />
      )}
      <Section title="Motors">
        {fittedMotors(reported).map(renderMotor)}
      </Section>
      {askingSlot && (
        <ConfirmDialog
          title={`Calibrate Motor ${askingSlot}?`}
          message={
            cameraUnsure
              ? `Check that the camera is not recording. ${WARNING}`
              : WARNING
          }
          label="Start Calibration"
          kind="primary"
          onConfirm={() => start(askingSlot)}
          onClose={() => setAskingSlot(null)}
        />
      )}
    </Screen>
  );
}
