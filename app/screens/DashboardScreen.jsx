import { Text, View } from "react-native";
import Button from "../components/Button.jsx";
import Callout from "../components/Callout.jsx";
import useDevice from "../hooks/useDevice.js";
import useServices from "../hooks/useServices.js";
import { isReceiver } from "../utils/receiverState.js";
import styles from "./DashboardScreen.styles.js";
import DashboardTiles from "./parts/DashboardTiles.jsx";
import RecControl from "./parts/RecControl.jsx";
import Screen from "./parts/Screen.jsx";

function describeLink(connected, reported) {
  if (!connected) return "Not connected";
  if (!isReceiver(reported)) return "Connected";
  const camera =
    reported.cameraType === "none" ? "No camera" : reported.cameraType;
  return `Connected · Channel ${reported.radio.channel} · ${camera}`;
}

export default function DashboardScreen() {
  const { disconnect } = useServices().device;
  const { status, device, reported } = useDevice("connection");
  const connected = status === "connected";

  return (
    <Screen title={device?.name}>
      <View style={styles.camera}>
        <View style={styles.link}>
          <View style={[styles.dot, connected && styles.connected]} />
          <Text style={styles.linkText}>
            {describeLink(connected, reported)}
          </Text>
        </View>
        {connected && !isReceiver(reported) ? (
          <Callout message="This device is not a receiver. Connect to the receiver for REC, settings and motors." />
        ) : (
          <RecControl cameraType={reported.cameraType} connected={connected} />
        )}
      </View>
      <DashboardTiles reported={reported} />
      <Button label="Disconnect" onPress={disconnect} />
    </Screen>
  );
}
