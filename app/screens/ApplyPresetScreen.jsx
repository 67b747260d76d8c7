import { useState } from "react";
import Button from "../components/Button.jsx";
import Callout from "../components/Callout.jsx";
import ConfirmDialog from "../components/ConfirmDialog.jsx";
import ErrorText from "../components/ErrorText.jsx";
import Row from "../components/Row.jsx";
import Section from "../components/Section.jsx";
import Status from "../components/Status.jsx";
import useApplyPreset from "../hooks/useApplyPreset.js";
import useDevice from "../hooks/useDevice.js";
import useKitPresets from "../hooks/useKitPresets.js";
import { countOf, settingLabel, settingValueLabel } from "../utils/labels.js";
import { isReceiver } from "../utils/receiverState.js";
import AwaitingDevice from "./parts/AwaitingDevice.jsx";
import Screen from "./parts/Screen.jsx";

export default function ApplyPresetScreen({ route, navigation }) {
  const { preset } = route.params;
  const { reported } = useDevice("connection");
  const { changes, outstanding, running, finished, apply } =
    useApplyPreset(preset);
  const { removing } = useKitPresets();
  const [asking, setAsking] = useState(false);
  if (!isReceiver(reported)) return <AwaitingDevice title={preset.name} />;

  const missing = outstanding.map(({ key }) => settingLabel(key));
  return (
    <Screen
      title={preset.name}
      action={{ label: "Delete", onPress: () => setAsking(true) }}
    >
      {missing.length === 0 && (
        <Callout
          icon="checkmark-circle-outline"
          message="The receiver reports every value of this preset."
        />
      )}
      {finished && missing.length > 0 && (
        <ErrorText message={`Did not take: ${missing.join(", ")}.`} />
      )}
      <ErrorText message={removing.error?.message} />
      {changes.length > 0 && (
        <Section title="Changes">
          {changes.map(({ key, from, to, confirmed, failure }) => (
            <Row
              key={key}
              label={settingLabel(key)}
              note={`${settingValueLabel(from)} → ${settingValueLabel(to)}`}
              busy={running && !confirmed}
              error={confirmed ? null : failure}
            >
              {confirmed && <Status tone="good" label="Confirmed" />}
            </Row>
          ))}
        </Section>
      )}
      {missing.length > 0 && (
        <Button
          label={`Apply ${countOf(missing.length, "Change")}`}
          kind="primary"
          busy={running}
          onPress={apply}
        />
      )}
      {asking && (
        <ConfirmDialog
          title={`Delete ${preset.name}?`}
          message="Receivers that were set up with it keep their settings."
          label="Delete Preset"
          onConfirm={() =>
            removing.mutate(preset.id, { onSuccess: navigation.goBack })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
