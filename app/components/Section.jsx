import { Children } from "react";
import { View } from "react-native";
import Heading from "./Heading.jsx";
import styles from "./Section.styles.js";

export default function Section({ title, children }) {
  return (
    <View>
      {title && <Heading>{title}</Heading>}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}
