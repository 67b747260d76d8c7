import { View } from "react-native";
import Columns from "../components/Columns.jsx";
import Heading from "../components/Heading.jsx";
import Paragraph from "../components/Paragraph.jsx";
import Screen from "./parts/Screen.jsx";
import styles from "./PrivacyScreen.styles.js";

const ON_THE_PHONE = {
  "No tracking":
    "Barrelmark has no advertising and no analytics. It talks to your devices and to its maker’s server, and to nobody else.",
  "On this phone":
    "Lens maps, drafts, presets and your reports are stored on this phone, and in its own backups if you make them. A map goes anywhere else only when you share it, send it to a controller or sign in.",
  Bluetooth:
    "Bluetooth finds and controls your devices. Android 11 and older ask for the location permission for that. Barrelmark never reads your location.",
};

const ON_THE_SERVER = {
  "Error reports":
    "A report holds your description, the app’s version and, if you choose, your devices’ types, serial numbers, firmware and settings. It is not linked to you. The server uses your network address only to limit abuse, and does not store it.",
  "Your account":
    "Signing in is optional. The server then keeps your e-mail address and your lens maps, deleted ones included. Deleting the account removes them. To limit abuse, it also notes when it sent codes to an address. Each new code clears the notes that are over a day old.",
};

function renderTopics(topics) {
  return Object.entries(topics).map(([title, text]) => (
    <View key={title}>
      <Heading>{title}</Heading>
      <Paragraph style={styles.text}>{text}</Paragraph>
    </View>
  ));
}

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Columns
        first={renderTopics(ON_THE_PHONE)}
        second={renderTopics(ON_THE_SERVER)}
      />
    </Screen>
  );
}
