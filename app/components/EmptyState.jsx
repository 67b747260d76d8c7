import { Text, View } from "react-native";
import styles from "./EmptyState.styles.js";
import Icon from "./Icon.jsx";

export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.box}>
      {icon && <Icon name={icon} size={44} />}
      {title && (
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {message && <Text style={styles.message}>{message}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
