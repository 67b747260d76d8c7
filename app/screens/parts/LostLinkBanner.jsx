import { useIsFocused } from "@react-navigation/native";
import { Text, View } from "react-native";
import Button from "../../components/Button.jsx";
import Spinner from "../../components/Spinner.jsx";
import useAnnouncement from "../../components/useAnnouncement.js";
import useDevice from "../../hooks/useDevice.js";
import styles from "./LostLinkBanner.styles.js";

export default function LostLinkBanner() {
  const { status, disconnect } = useDevice("connection");
  const shown = useIsFocused() && status === "reconnecting";
  const message = shown && "Connection lost. Reconnecting…";
  useAnnouncement(message);
  if (!shown) return null;
  return (
    <View style={styles.banner}>
      <Spinner label="Reconnecting" />
      <Text role="alert" style={styles.text}>
        {message}
      </Text>
      <Button
        tight
        label="Disconnect"
        name="Disconnect, stop reconnecting"
        kind="plain"
        onPress={disconnect}
      />
    </View>
  );
}
