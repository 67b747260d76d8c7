import usePreference from "../hooks/usePreference.js";
import ReportForm from "./parts/ReportForm.jsx";
import Screen from "./parts/Screen.jsx";

export default function ReportErrorScreen({ navigation }) {
  const unsent = usePreference("unsentReport", "");

  function handleQueued() {
    unsent.set("");
    navigation.goBack();
  }

  return (
    <Screen title="Report Error">
      {unsent.loaded && (
        <ReportForm
          initialText={unsent.value}
          onChangeText={unsent.set}
          onQueued={handleQueued}
        />
      )}
    </Screen>
  );
}
