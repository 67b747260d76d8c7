import { View } from "react-native";
import Button from "./Button.jsx";
import styles from "./SymbolKeys.styles.js";

const FEET = { label: "′", name: "Feet sign", press: (text) => `${text}′ ` };
const INCHES = { label: "″", name: "Inches sign", press: (text) => `${text}″` };
const INFINITY = { label: "∞", name: "Infinity", press: () => "∞" };
const KEYS = { ft: [FEET, INCHES, INFINITY], m: [INFINITY] };

// The signs that a phone's number pad lacks.
export default function SymbolKeys({ unit, text, onChangeText }) {
  if (!KEYS[unit]) return null;
  return (
    <View style={styles.keys}>
      {KEYS[unit].map(({ label, name, press }) => (
        <Button
          key={name}
          label={label}
          name={name}
          kind="plain"
          tight
          onPress={() => onChangeText(press(text))}
          style={styles.key}
          labelStyle={styles.sign}
        />
      ))}
    </View>
  );
}
