import { Pressable, Text, View } from "react-native";
import styles from "./Segmented.styles.js";

export default function Segmented({ name, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={name} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={`${name}: ${option.label}`}
            aria-checked={chosen}
            onPress={() => chosen || onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text style={[styles.label, chosen && styles.chosenLabel]}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
