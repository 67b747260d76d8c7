import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import useAnnouncement from "../../components/useAnnouncement.js";
import useServices from "../../hooks/useServices.js";
import styles from "./NoticeBar.styles.js";

const TAB_BAR_HEIGHT = 50;

export default function NoticeBar() {
  const { notice, dismiss } = useStore(useServices().notices);
  const bottom = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height : TAB_BAR_HEIGHT,
  );
  useAnnouncement(notice?.text);
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      action={{ label: "OK", contentStyle: styles.action }}
      onDismiss={dismiss}
      wrapperStyle={{ bottom }}
      style={styles.bar}
    >
      {notice.text}
    </Snackbar>
  );
}
