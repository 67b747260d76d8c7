import { View } from "react-native";
import styles from "./TileGrid.styles.js";

export default function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}
