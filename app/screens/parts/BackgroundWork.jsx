import { useKeepAwake } from "expo-keep-awake";
import useAppLifecycle from "../../hooks/useAppLifecycle.js";
import useDevice from "../../hooks/useDevice.js";
import useReportDelivery from "../../hooks/useReportDelivery.js";
import useSync from "../../hooks/useSync.js";

// What goes on whichever screen is open.
export default function BackgroundWork() {
  useAppLifecycle();
  useSync();
  useReportDelivery();
  const linked = useDevice(
    "connection",
    (state) => state.status !== "disconnected",
  );
  return linked ? <StayAwake /> : null;
}

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
