import { TextInput } from "react-native";
import { colors } from "../theme.js";
import styles from "./Field.styles.js";

export default function Field({ name, invalid, style, ...input }) {
  return (
    <TextInput
      aria-label={name}
      autoCorrect={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      selectionColor={colors.accentLine}
      style={[styles.field, invalid && styles.invalid, style]}
      {...input}
    />
  );
}
