import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import EmptyState from "./EmptyState.jsx";

export default function Progress({ label, percent }) {
  return (
    <EmptyState message={`${label} ${percent} %`}>
      <View aria-hidden>
        <ProgressBar animatedValue={percent / 100} />
      </View>
    </EmptyState>
  );
}
