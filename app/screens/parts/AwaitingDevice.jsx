import EmptyState from "../../components/EmptyState.jsx";
import Screen from "./Screen.jsx";

// Stands in for a device screen while the link is down.
export default function AwaitingDevice({ title }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="radio-outline"
        title="Waiting for the device"
        message="This screen is read afresh as soon as the link is back."
      />
    </Screen>
  );
}
