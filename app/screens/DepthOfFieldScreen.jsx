import Columns from "../components/Columns.jsx";
import FocusDiagram from "../components/FocusDiagram.jsx";
import ReadingStrip from "../components/ReadingStrip.jsx";
import useWide from "../components/useWide.js";
import useDofSettings from "../hooks/useDofSettings.js";
import useShot from "../hooks/useShot.js";
import { sharpZone } from "../utils/chartLayout.js";
import { toMm } from "../utils/distance.js";
import { formatDepth } from "../utils/valueFormat.js";
import Screen from "./parts/Screen.jsx";
import ShotForm from "./parts/ShotForm.jsx";

export default function DepthOfFieldScreen() {
  const { value, loaded, set } = useDofSettings();
  return (
    <Screen root title="Depth of Field">
      {loaded && <Calculator settings={value} onSettings={set} />}
    </Screen>
  );
}

function Calculator({ settings, onSettings }) {
  const shot = useShot(settings, onSettings);
  const wide = useWide();
  const { depth, values } = shot;
  const { near, far, total, hyperfocal } = depth
    ? formatDepth(depth, settings.unit)
    : {};
  const zone = depth && sharpZone(depth, toMm(values.distance, settings.unit));

  const results = (
    <>
      <FocusDiagram
        zone={zone}
        near={near}
        far={far}
        height={wide ? 230 : 130}
      />
      <ReadingStrip readings={{ "Near limit": near, "Far limit": far }} />
      <ReadingStrip
        readings={{ "Total depth": total, Hyperfocal: hyperfocal }}
      />
    </>
  );
  return (
    <Columns
      first={results}
      second={<ShotForm shot={shot} settings={settings} />}
    />
  );
}
