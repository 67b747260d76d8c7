import { useStore } from "zustand";
import SwitchRow from "../../app/components/SwitchRow.jsx";

// Switches one field of a store between two values.
export default function StoreSwitch({
  label,
  store,
  field,
  on = true,
  off = false,
}) {
  const value = useStore(store, (state) => state[field] === on);
  return (
    <SwitchRow
      label={label}
      value={value}
      onChange={(next) => store.setState({ [field]: next ? on : off })}
    />
  );
}
