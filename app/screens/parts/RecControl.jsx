import { View } from "react-native";
import Button from "../../components/Button.jsx";
import ErrorText from "../../components/ErrorText.jsx";
import RecButton from "../../components/RecButton.jsx";
import useDevice from "../../hooks/useDevice.js";
import styles from "./RecControl.styles.js";

export default function RecControl({ cameraType, connected }) {
  const { status, error, request } = useDevice("recording");
  const shown = cameraType === "none" ? "noCamera" : status;
  return (
    <View style={styles.control}>
      <RecButton status={shown} onRequest={request} />
      {shown === "unknown" && connected && (
        <View style={styles.choices}>
          <Button
            label="Start"
            name="Start recording"
            onPress={() => request("start")}
            style={styles.choice}
          />
          <Button
            label="Stop"
            name="Stop recording"
            onPress={() => request("stop")}
            style={styles.choice}
          />
        </View>
      )}
      <ErrorText message={error} style={styles.error} />
    </View>
  );
}
