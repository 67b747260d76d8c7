import { useKeyboardState } from "react-native-keyboard-controller";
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

const TITLE = "Depth of Field";

export default function DepthOfFieldScreen() {
  const { value, loaded, set } = useDofSettings();
  if (!loaded) return <Screen root title={TITLE} />;
  return <Calculator settings={value} onSettings={set} />;
}

function Calculator({ settings, onSettings }) {
  const shot = useShot(settings, onSettings);
  const wide = useWide();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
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
  // On a phone, the keyboard pushes the results off the top of the screen.
  const pinned = typing && !wide && (
    <ReadingStrip readings={{ Near: near, Far: far, Total: total }} />
  );

  return (
    <Screen root title={TITLE} overlay={pinned}>
      <Columns
        first={results}
        second={<ShotForm shot={shot} settings={settings} />}
      />
    </Screen>
  );
}
