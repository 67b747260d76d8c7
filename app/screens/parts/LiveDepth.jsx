import ReadingStrip from "../../components/ReadingStrip.jsx";
import useDevice from "../../hooks/useDevice.js";
import useDofSettings from "../../hooks/useDofSettings.js";
import { liveDepth } from "../../utils/mountedLens.js";
import { formatDepth } from "../../utils/valueFormat.js";

// Follows the positions that the receiver reports, whoever moved the motors.
export default function LiveDepth({ maps, trusted }) {
  const positions = useDevice("motors", (state) => state.positions);
  const { cocMm } = useDofSettings().value;
  const depth = liveDepth({ maps, trusted, positions, cocMm });
  const { near, far, total } = depth ? formatDepth(depth, maps.focus.unit) : {};
  return <ReadingStrip readings={{ Near: near, Far: far, Total: total }} />;
}
