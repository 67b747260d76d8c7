import { useState } from "react";
import { Pressable, ScrollView, Text } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Button from "../../app/components/Button.jsx";
import BackendSwitches from "./BackendSwitches.jsx";
import PhoneSwitches from "./PhoneSwitches.jsx";
import ReceiverSwitches from "./ReceiverSwitches.jsx";
import styles from "./SimulatorPanel.styles.js";

// Closed, it is a handle that fits in the page's margin and covers no control.
export default function SimulatorPanel({ world }) {
  const [open, setOpen] = useState(false);
  if (!open) {
    return (
      <Pressable
        role="button"
        aria-label="Open simulator"
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <Text allowFontScaling={false} style={styles.handleText}>
          {"S\nI\nM"}
        </Text>
      </Pressable>
    );
  }
  return (
    <SafeAreaView style={styles.panel}>
      <Button
        label="Close Simulator"
        kind="plain"
        onPress={() => setOpen(false)}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ReceiverSwitches kit={world.kit} />
        <PhoneSwitches world={world} />
        <BackendSwitches />
      </ScrollView>
    </SafeAreaView>
  );
}
