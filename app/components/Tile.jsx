import { Pressable, Text, View } from "react-native";
import IconBadge from "./IconBadge.jsx";
import styles from "./Tile.styles.js";

export default function Tile({ icon, label, note, disabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${note}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      {icon && <IconBadge name={icon} muted={disabled} />}
      <View>
        <Text style={[styles.label, disabled && styles.off]}>{label}</Text>
        <Text style={styles.note}>{note}</Text>
      </View>
    </Pressable>
  );
}
