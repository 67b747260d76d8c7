import { Text, View } from "react-native";
import styles from "./ComparisonTable.styles.js";
import Section from "./Section.jsx";

export default function ComparisonTable({ rows }) {
  return (
    <Section>
      <View aria-hidden style={styles.row}>
        <Text style={styles.label} />
        <Text style={[styles.cell, styles.head]}>This phone</Text>
        <Text style={[styles.cell, styles.head]}>Cloud</Text>
      </View>
      {rows.map(({ label, local, remote, differs }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${local} on this phone, ${remote} in the cloud`}
          style={styles.row}
        >
          <Text style={styles.label}>{differs ? `${label} ≠` : label}</Text>
          <Text style={[styles.cell, differs && styles.differs]}>{local}</Text>
          <Text style={[styles.cell, differs && styles.differs]}>{remote}</Text>
        </View>
      ))}
    </Section>
  );
}
