import { View } from "react-native";
import { Switch } from "react-native-paper";
import Row from "./Row.jsx";
import styles from "./SwitchRow.styles.js";

// The whole row is the switch, which makes it large enough for a thumb.
export default function SwitchRow({ value, onChange, ...row }) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden style={styles.picture}>
        <Switch value={value} />
      </View>
    </Row>
  );
}
