import { Text } from "react-native";
import styles from "./Heading.styles.js";

export default function Heading({ children, style }) {
  return (
    <Text role="heading" style={[styles.heading, style]}>
      {children}
    </Text>
  );
}
