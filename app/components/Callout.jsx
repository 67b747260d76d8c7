import { Text, View } from "react-native";
import { colors } from "../theme.js";
import Button from "./Button.jsx";
import styles from "./Callout.styles.js";
import Icon from "./Icon.jsx";

// `action` is the props of a Button.
export default function Callout({
  icon = "information-circle-outline",
  message,
  action,
}) {
  return (
    <View style={styles.box}>
      <View style={styles.message}>
        <Icon name={icon} size={18} color={colors.accent} />
        <Text style={styles.text}>{message}</Text>
      </View>
      {action && <Button kind="plain" style={styles.action} {...action} />}
    </View>
  );
}
