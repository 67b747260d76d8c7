import Callout from "../../components/Callout.jsx";
import useAnnouncement from "../../components/useAnnouncement.js";

const REASONS = {
  needed: "needs calibration",
  running: "is calibrating",
  failed: "failed its calibration",
};

export default function CalibrationNote({ axis, calibration }) {
  const reason = REASONS[calibration];
  const message =
    reason && `The ${axis} motor ${reason}, so its lens readings are hidden.`;
  useAnnouncement(message);
  return message ? <Callout icon="warning-outline" message={message} /> : null;
}
