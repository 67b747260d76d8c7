import PickerRow from "../../components/PickerRow.jsx";
import { settingValueLabel, toOptions } from "../../utils/labels.js";

export default function SettingPicker({ values, ...row }) {
  return (
    <PickerRow
      {...row}
      options={toOptions(values)}
      valueLabel={settingValueLabel(row.value)}
    />
  );
}
