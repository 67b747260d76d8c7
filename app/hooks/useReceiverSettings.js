import { settingLabel } from "../utils/labels.js";
import { readSettings } from "../utils/receiverSettings.js";
import useDevice from "./useDevice.js";

// `shown` has the user's unconfirmed choices on top of the receiver's values.
// `bind` gives the props of the row for one setting.
export default function useReceiverSettings() {
  const { reported } = useDevice("connection");
  const { pending, errors, change } = useDevice("settings");
  const confirmed = readSettings(reported);
  const shown = { ...confirmed, ...pending };

  const bind = (key) => ({
    name: settingLabel(key),
    value: shown[key],
    busy: key in pending,
    error: errors[key],
    onChange: (value) => change(key, value),
  });

  return { reported, confirmed, shown, bind };
}
