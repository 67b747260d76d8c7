import { View } from "react-native";
import { colors } from "../theme.js";
import Icon from "./Icon.jsx";
import styles from "./IconBadge.styles.js";

export default function IconBadge({ name, muted }) {
  return (
    <View style={[styles.badge, muted && styles.muted]}>
      <Icon name={name} color={muted ? colors.muted : colors.accent} />
    </View>
  );
}
