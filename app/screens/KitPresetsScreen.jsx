import { useState } from "react";
import Button from "../components/Button.jsx";
import Columns from "../components/Columns.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Loaded from "../components/Loaded.jsx";
import Paragraph from "../components/Paragraph.jsx";
import Row from "../components/Row.jsx";
import Section from "../components/Section.jsx";
import useKitPresets from "../hooks/useKitPresets.js";
import useReceiverSettings from "../hooks/useReceiverSettings.js";
import { presetChanges } from "../utils/kitPreset.js";
import { countOf } from "../utils/labels.js";
import { isReceiver } from "../utils/receiverState.js";
import AwaitingDevice from "./parts/AwaitingDevice.jsx";
import SavePresetDialog from "./parts/SavePresetDialog.jsx";
import Screen from "./parts/Screen.jsx";

export default function KitPresetsScreen({ navigation }) {
  const { reported, confirmed } = useReceiverSettings();
  const { list } = useKitPresets();
  const [naming, setNaming] = useState(false);
  if (!isReceiver(reported)) return <AwaitingDevice title="Kit Presets" />;

  function renderPreset(preset) {
    const { length } = presetChanges(preset, confirmed);
    return (
      <Row
        key={preset.id}
        icon="albums-outline"
        label={preset.name}
        note={
          length > 0
            ? `Would change ${countOf(length, "value")}`
            : "Matches this receiver"
        }
        onPress={() => navigation.navigate("ApplyPreset", { preset })}
      />
    );
  }

  const save = (
    <>
      <Paragraph>
        A preset holds every setting but the channel, so each kit keeps its own.
      </Paragraph>
      <Button
        label="Save These Settings"
        kind="primary"
        onPress={() => setNaming(true)}
      />
    </>
  );
  const saved = (
    <Loaded query={list}>
      {(presets) =>
        presets.length > 0 ? (
          <Section title="Presets">{presets.map(renderPreset)}</Section>
        ) : (
          <EmptyState
            icon="albums-outline"
            message="No presets yet. Set up one receiver, save its settings, then apply them to the next."
          />
        )
      }
    </Loaded>
  );

  return (
    <Screen title="Kit Presets">
      <Columns first={save} second={saved} />
      {naming && (
        <SavePresetDialog
          settings={confirmed}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}
