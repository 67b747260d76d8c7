import { product } from "../utils/labels.js";
import Row from "./Row.jsx";
import Section from "./Section.jsx";
import SignalBars from "./SignalBars.jsx";

export default function NearbyDevices({ devices, connectingId, onPress }) {
  return (
    <Section title="Nearby">
      {devices.map((device) => {
        const { icon, label } = product(device.productType);
        const busy = device.id === connectingId;
        const signal = `${device.rssi} dBm`.replace("-", "−");
        return (
          <Row
            key={device.id}
            icon={icon}
            label={device.name}
            note={busy ? "Connecting… Tap to cancel" : `${label} · ${signal}`}
            busy={busy}
            onPress={() => onPress(device)}
          >
            {!busy && <SignalBars rssi={device.rssi} />}
          </Row>
        );
      })}
    </Section>
  );
}
