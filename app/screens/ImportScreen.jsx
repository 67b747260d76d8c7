import Button from "../components/Button.jsx";
import EmptyState from "../components/EmptyState.jsx";
import ErrorText from "../components/ErrorText.jsx";
import Progress from "../components/Progress.jsx";
import useImport from "../hooks/useImport.js";
import useNotify from "../hooks/useNotify.js";
import { countOf } from "../utils/labels.js";
import ImportPreview from "./parts/ImportPreview.jsx";
import Screen from "./parts/Screen.jsx";

export default function ImportScreen({ navigation }) {
  const notify = useNotify();
  const {
    plan,
    choices,
    setChoices,
    count,
    percent,
    busyWith,
    error,
    pickFile,
    write,
  } = useImport((imported) => {
    notify(`Imported ${countOf(imported, "map")}.`);
    navigation.goBack();
  });

  if (busyWith) {
    return (
      <Screen title="Import">
        <Progress label={busyWith} percent={percent} />
      </Screen>
    );
  }
  if (plan) {
    return (
      <Screen title="Import" scrolls={false}>
        <ImportPreview
          plan={plan}
          choices={choices}
          count={count}
          error={error}
          onChoices={setChoices}
          onImport={write}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Import">
      <ErrorText message={error} />
      <EmptyState
        icon="download-outline"
        title="Import lens maps"
        message="Choose a file that was shared from Barrelmark. You see what is in it before anything is written."
      >
        <Button label="Choose a File" kind="primary" onPress={pickFile} />
      </EmptyState>
    </Screen>
  );
}
