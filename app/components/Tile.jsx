import { Pressable, Text, useWindowDimensions, View } from "react-native";
import IconBadge from "./IconBadge.jsx";
import styles from "./Tile.styles.js";
import useWide from "./useWide.js";

export default function Tile({ icon, label, note, disabled = false, onPress }) {
  // Three across a tablet, two across a phone, and fewer with large text.
  const { fontScale } = useWindowDimensions();
  const flexBasis = `${Math.min(100, (useWide() ? 28 : 36) * Math.max(1, fontScale))}%`;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${note}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        { flexBasis },
        pressed && styles.pressed,
      ]}
    >
      {icon && <IconBadge name={icon} muted={disabled} />}
      <View>
        <Text style={[styles.label, disabled && styles.off]}>{label}</Text>
        <Text style={styles.note}>{note}</Text>
      </View>
    </Pressable>
  );
}
