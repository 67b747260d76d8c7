import { useState } from "react";
import { MAX_POSITION } from "../../../common/lensAxes.js";
import Button from "../../components/Button.jsx";
import LabelledField from "../../components/LabelledField.jsx";
import MarkEntry from "../../components/MarkEntry.jsx";
import Sheet from "../../components/Sheet.jsx";
import useMarkEntry from "../../hooks/useMarkEntry.js";
import { unitOf, withoutMark } from "../../utils/lensDraft.js";
import { parsePosition } from "../../utils/typedValue.js";
import { formatMark } from "../../utils/valueFormat.js";

export default function MarkDialog({
  draft,
  mark,
  freeKnob,
  onChange,
  onClose,
}) {
  const printed = formatMark(mark.value, unitOf(draft));
  const entry = useMarkEntry(draft, onChange, printed);
  const [positionText, setPositionText] = useState(String(mark.position));
  const position = parsePosition(positionText);

  function handleDone() {
    if (position === null) return;
    // The printed value is rounded, so untouched text keeps the exact one.
    const kept = entry.text === printed ? mark : { id: mark.id };
    if (entry.place({ ...kept, position })) onClose();
  }

  function handleUseKnob() {
    if (entry.checkKnob()) {
      setPositionText(String(freeKnob.getState().position));
    }
  }

  function handleRemove() {
    onChange(withoutMark(draft, mark.id));
    onClose();
  }

  return (
    <Sheet
      form
      title={`The ${printed} mark`}
      action={{ label: "Done", onPress: handleDone }}
      onClose={onClose}
    >
      <MarkEntry
        name="Value"
        unit={unitOf(draft)}
        text={entry.text}
        error={entry.error}
        onChangeText={entry.type}
        onSubmit={handleDone}
      />
      <LabelledField
        label="Position"
        inputMode="numeric"
        value={positionText}
        error={
          position === null
            ? `Enter a whole number from 0 to ${MAX_POSITION}.`
            : null
        }
        onChangeText={setPositionText}
      >
        <Button label="From Knob" onPress={handleUseKnob} />
      </LabelledField>
      <Button label="Remove Mark" kind="danger" onPress={handleRemove} />
    </Sheet>
  );
}
