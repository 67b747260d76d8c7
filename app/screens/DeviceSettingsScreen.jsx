import Columns from "../components/Columns.jsx";
import useReceiverSettings from "../hooks/useReceiverSettings.js";
import { isReceiver } from "../utils/receiverState.js";
import AwaitingDevice from "./parts/AwaitingDevice.jsx";
import MotorSections from "./parts/MotorSections.jsx";
import ReceiverSections from "./parts/ReceiverSections.jsx";
import Screen from "./parts/Screen.jsx";

export default function DeviceSettingsScreen({ navigation }) {
  const { reported, shown, bind } = useReceiverSettings();
  if (!isReceiver(reported)) return <AwaitingDevice title="Device Settings" />;

  return (
    <Screen
      title="Device Settings"
      action={{
        label: "Presets",
        onPress: () => navigation.navigate("KitPresets"),
      }}
    >
      <Columns
        first={<ReceiverSections reported={reported} bind={bind} />}
        second={<MotorSections reported={reported} shown={shown} bind={bind} />}
      />
    </Screen>
  );
}
