import { useState } from "react";
import ChoiceDialog from "./ChoiceDialog.jsx";
import Row from "./Row.jsx";

export default function PickerRow({
  options,
  value,
  valueLabel,
  onChange,
  ...row
}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row {...row} value={valueLabel} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceDialog
          title={row.name ?? row.label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
