import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import styles from "./Page.styles.js";

// Room above the keyboard for what follows a field: its keys, error or button.
const BELOW_FIELD = 90;

// The tab bar keeps the bottom edge clear. A page whose content is a list of
// its own turns `scrolls` off. `overlay` lies over the top of the content.
export default function Page({
  header,
  overlay,
  scrolls = true,
  scrollRef,
  belowField = BELOW_FIELD,
  children,
}) {
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.page}>
      {header}
      <View style={styles.page}>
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
          children
        )}
        {overlay && <View style={styles.overlay}>{overlay}</View>}
      </View>
    </SafeAreaView>
  );
}
