import { View } from "react-native";
import styles from "./SignalBars.styles.js";

const BAR_FROM_DBM = [-100, -85, -72, -58];

export default function SignalBars({ rssi }) {
  return (
    <View style={styles.bars}>
      {BAR_FROM_DBM.map((least, index) => (
        <View
          key={least}
          style={[
            styles.bar,
            { height: 6 + index * 4 },
            rssi >= least && styles.lit,
          ]}
        />
      ))}
    </View>
  );
}
