import { useState } from "react";
import Button from "../../components/Button.jsx";
import ChoiceDialog from "../../components/ChoiceDialog.jsx";
import { formatMark } from "../../utils/valueFormat.js";

// Takes two taps, so that a brush of the screen cannot send a motor anywhere.
export default function GoToMark({ axis, map, onDrive }) {
  const [open, setOpen] = useState(false);
  // Left open, the list would come back with the map, under the user's finger.
  if (open && !map) setOpen(false);

  return (
    <>
      <Button
        tight
        label="Go to…"
        name={`Go to ${axis} mark`}
        disabled={!map}
        onPress={() => setOpen(true)}
      />
      {open && map && (
        <ChoiceDialog
          title={`Drive ${axis} to`}
          options={map.marks.map((mark) => ({
            value: mark.position,
            label: formatMark(mark.value, map.unit),
          }))}
          onChoose={onDrive}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
