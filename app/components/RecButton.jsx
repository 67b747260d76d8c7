import * as Haptics from "expo-haptics";
import { Pressable, Text, View } from "react-native";
import { colors } from "../theme.js";
import Icon from "./Icon.jsx";
import styles from "./RecButton.styles.js";
import Spinner from "./Spinner.jsx";
import useAnnouncement from "./useAnnouncement.js";

const CAPTIONS = {
  stopped: "Stopped",
  starting: "Starting…",
  recording: "Recording",
  stopping: "Stopping…",
  unknown: "Check camera",
  noCamera: "Choose a camera type to use REC",
};
const ACTIONS = { stopped: "start", recording: "stop" };

export default function RecButton({ status, onRequest }) {
  const action = ACTIONS[status];
  const busy = status === "starting" || status === "stopping";
  const rolling = status === "recording" || status === "stopping";
  const name = `REC, ${CAPTIONS[status]}`;
  useAnnouncement(name);

  function handlePress() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onRequest(action);
  }

  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={!action}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.ring,
          rolling && styles.rollingRing,
          status === "noCamera" && styles.offRing,
        ]}
      >
        {busy && <Spinner label={CAPTIONS[status]} />}
        {status === "stopped" && (
          <View style={styles.dot}>
            <Text allowFontScaling={false} style={styles.rec}>
              REC
            </Text>
          </View>
        )}
        {status === "recording" && <View style={styles.square} />}
        {status === "unknown" && (
          <Icon name="help" size={40} color={colors.accent} />
        )}
        {status === "noCamera" && (
          <Icon name="videocam-off-outline" size={32} />
        )}
      </View>
      <Text style={[styles.caption, rolling && styles.rollingCaption]}>
        {CAPTIONS[status]}
      </Text>
    </Pressable>
  );
}
