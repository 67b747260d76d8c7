import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import styles from "./Page.styles.js";

// Room above the keyboard for what follows a field: its keys, error or button.
const BELOW_FIELD = 90;

// The tab bar keeps the bottom edge clear. A page whose content is a list of
// its own turns `scrolls` off.
export default function Page({
  header,
  scrolls = true,
  scrollRef,
  belowField = BELOW_FIELD,
  children,
}) {
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.page}>
      {header}
      {scrolls ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={belowField}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
    </SafeAreaView>
  );
}
