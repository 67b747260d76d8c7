import Button from "../../components/Button.jsx";
import EmptyState from "../../components/EmptyState.jsx";
import useAnnouncement from "../../components/useAnnouncement.js";
import useServices from "../../hooks/useServices.js";

export const OBSTACLES = {
  bluetoothOff: {
    title: "Bluetooth is off",
    message:
      "Barrelmark finds your receiver over Bluetooth. Switch it on, and the scan starts by itself.",
    inSettings: true,
  },
  denied: {
    title: "Bluetooth permission is needed",
    message:
      "Barrelmark cannot find your receiver without it. Allow Bluetooth or Nearby devices in the settings, or Location on Android 11 and older.",
    inSettings: true,
  },
  locationOff: {
    title: "Location services are off",
    message:
      "This version of Android scans for Bluetooth devices only while they are on. Barrelmark never reads your location.",
    inSettings: true,
  },
  unsupported: {
    title: "No Bluetooth Low Energy",
    message:
      "This phone cannot connect to a receiver. Lens maps and depth of field still work.",
  },
  failed: {
    title: "The scan could not start",
    message: "Switch Bluetooth off and on, then try again.",
  },
};

export default function ScanObstacle({ status, onRetry }) {
  const { openSystemSettings } = useServices();
  const { title, message, inSettings } = OBSTACLES[status];
  useAnnouncement(title);
  return (
    <EmptyState icon="bluetooth-outline" title={title} message={message}>
      {inSettings && (
        <Button
          label="Open Settings"
          kind="primary"
          onPress={() => openSystemSettings(status)}
        />
      )}
      {status === "failed" && (
        <Button label="Try Again" kind="primary" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
