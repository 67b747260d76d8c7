import { Pressable, Text } from "react-native";
import { colors, TIGHT_TEXT_SCALE } from "../theme.js";
import styles from "./Button.styles.js";
import Icon from "./Icon.jsx";
import Spinner from "./Spinner.jsx";

const LABEL_COLORS = {
  primary: colors.onAccent,
  outline: colors.text,
  danger: colors.error,
  plain: colors.accent,
};

// A `tight` button shares a line that cannot wrap.
export default function Button({
  label,
  name = label,
  icon,
  kind = "outline",
  busy = false,
  disabled = false,
  tight,
  onPress,
  style,
  labelStyle,
}) {
  const color = disabled ? colors.muted : LABEL_COLORS[kind];
  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        tight && styles.tight,
        disabled && kind !== "plain" && styles.disabled,
        pressed && styles.pressed,
        style,
      ]}
    >
      {busy && <Spinner label="Working" color={color} />}
      {icon && !busy && <Icon name={icon} size={22} color={color} />}
      {label && (
        <Text
          maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : undefined}
          style={[styles.label, { color }, labelStyle]}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
