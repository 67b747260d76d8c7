import { Text, View } from "react-native";
import { TIGHT_TEXT_SCALE } from "../theme.js";
import Button from "./Button.jsx";
import styles from "./TitleBar.styles.js";

// `left` and `right` are each the props of a Button, or nothing.
export default function TitleBar({ title, left, right }) {
  const button = (props) => props && <Button kind="plain" tight {...props} />;
  return (
    <View style={styles.bar}>
      <View style={styles.left}>{button(left)}</View>
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.right}>{button(right)}</View>
    </View>
  );
}
