import { useNavigation } from "@react-navigation/native";
import Tile from "../../components/Tile.jsx";
import TileGrid from "../../components/TileGrid.jsx";
import useDofSettings from "../../hooks/useDofSettings.js";
import useLiveMaps from "../../hooks/useLiveMaps.js";
import { AXIS_LABELS, countOf, settingValueLabel } from "../../utils/labels.js";
import { drivenAxes, isReceiver } from "../../utils/receiverState.js";

export default function DashboardTiles({ reported }) {
  const { navigate } = useNavigation();
  const mapCount = useLiveMaps().length;
  const { sensorPreset } = useDofSettings().value;
  const { devices, radio } = reported;
  const receiver = isReceiver(reported);
  const off = devices ? "Needs a receiver" : "No link";
  const axes = drivenAxes(reported).map((axis) => AXIS_LABELS[axis]);

  return (
    <TileGrid>
      <Tile
        icon="hardware-chip-outline"
        label="Device Info"
        note={devices ? countOf(devices.length, "device") : off}
        disabled={!devices}
        onPress={() => navigate("DeviceInfo")}
      />
      <Tile
        icon="options-outline"
        label="Device Settings"
        note={
          receiver
            ? `Channel ${radio.channel} · ${settingValueLabel(radio.powerLevel)} power`
            : off
        }
        disabled={!receiver}
        onPress={() => navigate("DeviceSettings")}
      />
      <Tile
        icon="swap-vertical-outline"
        label="Motor Control"
        note={receiver ? axes.join(" · ") || "No motors" : off}
        disabled={!receiver}
        onPress={() => navigate("MotorControl")}
      />
      <Tile
        icon="aperture-outline"
        label="Lens Maps"
        note={countOf(mapCount, "map")}
        onPress={() => navigate("LensMapsTab")}
      />
      <Tile
        icon="scan-outline"
        label="Depth of Field"
        note={sensorPreset ?? "Custom circle"}
        onPress={() => navigate("DepthOfFieldTab")}
      />
      <Tile
        icon="help-buoy-outline"
        label="Support"
        note="Help and reports"
        onPress={() => navigate("SupportTab")}
      />
    </TileGrid>
  );
}
