import { View } from "react-native";
import styles from "./Columns.styles.js";
import useWide from "./useWide.js";

// Side by side on a tablet, one above the other on a phone.
export default function Columns({ first, second }) {
  const wide = useWide();
  const column = [styles.column, wide && styles.half];
  return (
    <View style={wide ? styles.sideBySide : styles.column}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}
