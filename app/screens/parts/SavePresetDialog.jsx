import { useState } from "react";
import LabelledField from "../../components/LabelledField.jsx";
import Sheet from "../../components/Sheet.jsx";
import useKitPresets from "../../hooks/useKitPresets.js";

export default function SavePresetDialog({ settings, onClose }) {
  const { saving } = useKitPresets();
  const [name, setName] = useState("");
  const handleSave = () =>
    saving.mutate({ name, settings }, { onSuccess: onClose });
  return (
    <Sheet
      form
      title="Save as a preset"
      action={{
        label: "Save Preset",
        busy: saving.isPending,
        onPress: handleSave,
      }}
      onClose={onClose}
    >
      <LabelledField
        label="Preset name"
        placeholder="Such as Alexa 35 studio"
        autoFocus
        value={name}
        error={saving.error?.message}
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
    </Sheet>
  );
}
