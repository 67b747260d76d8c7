import { ScrollView, Text, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Dialog, Portal } from "react-native-paper";
import Button from "./Button.jsx";
import styles from "./Sheet.styles.js";

const MAX_WIDTH = 440;

// The app's dialog. `action` is the props of its main Button. `list` is for
// content that scrolls by itself. A stray tap outside does not close a `form`.
export default function Sheet({
  title,
  action,
  list,
  form,
  onClose,
  children,
}) {
  // Paper centres a dialog in the window, whatever the keyboard covers.
  const keyboard = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const window = useWindowDimensions();
  const placement = {
    width: Math.min(MAX_WIDTH, window.width * 0.9),
    maxHeight: (window.height - keyboard) * 0.8,
    marginBottom: keyboard,
  };

  return (
    <Portal>
      <Dialog
        visible
        dismissable={!form}
        dismissableBackButton
        onDismiss={onClose}
        style={[styles.dialog, placement]}
      >
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        {list ?? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        <View style={styles.actions}>
          <Button label="Cancel" kind="plain" onPress={onClose} />
          {action && <Button kind="primary" {...action} />}
        </View>
      </Dialog>
    </Portal>
  );
}
