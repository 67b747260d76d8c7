import EmptyState from "../components/EmptyState.jsx";
import ErrorText from "../components/ErrorText.jsx";
import NearbyDevices from "../components/NearbyDevices.jsx";
import Row from "../components/Row.jsx";
import ScanPulse from "../components/ScanPulse.jsx";
import Section from "../components/Section.jsx";
import Status from "../components/Status.jsx";
import useDevice from "../hooks/useDevice.js";
import useScan from "../hooks/useScan.js";
import useServices from "../hooks/useServices.js";
import { product } from "../utils/labels.js";
import ScanObstacle, { OBSTACLES } from "./parts/ScanObstacle.jsx";
import Screen from "./parts/Screen.jsx";

export default function DeviceBrowserScreen({ navigation }) {
  const scan = useScan();
  const { connect, disconnect } = useServices().device;
  const { status, device, error } = useDevice("connection");
  const connectingId = status === "connecting" ? device.id : null;
  const linked = connectingId ? null : device;
  const nearby = scan.devices.filter(({ id }) => id !== linked?.id);
  const scanning = scan.status !== "idle";

  async function handlePress(chosen) {
    if (chosen.id === connectingId) disconnect();
    else if (await connect(chosen)) navigation.navigate("Dashboard");
  }

  if (scan.status in OBSTACLES) {
    return (
      <Screen root title="Devices">
        <ScanObstacle status={scan.status} onRetry={scan.start} />
      </Screen>
    );
  }

  return (
    <Screen
      root
      title="Devices"
      action={
        scanning
          ? { label: "Stop", onPress: scan.stop }
          : { label: "Scan", onPress: scan.start }
      }
    >
      <ScanPulse
        active={scanning}
        caption={scanning ? "Scanning for devices…" : "Scan stopped"}
      />
      <ErrorText message={error} />
      {linked && (
        <Section title="In use">
          <Row
            icon={product(linked.productType).icon}
            label={linked.name}
            name={`${linked.name}, ${status}`}
            note={product(linked.productType).label}
            onPress={() => navigation.navigate("Dashboard")}
          >
            {status === "connected" ? (
              <Status tone="good" label="Connected" />
            ) : (
              <Status tone="waiting" label="Reconnecting" />
            )}
          </Row>
        </Section>
      )}
      {nearby.length > 0 && (
        <NearbyDevices
          devices={nearby}
          connectingId={connectingId}
          onPress={handlePress}
        />
      )}
      {nearby.length === 0 && !linked && (
        <EmptyState message="No devices found. Power on the receiver and keep it near." />
      )}
    </Screen>
  );
}
