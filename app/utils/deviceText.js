import { product, settingLabel, settingValueLabel } from "./labels.js";
import { readSettings } from "./receiverSettings.js";

export function describeDevices(devices) {
  const lines = devices.map(
    ({ productType, serial, firmware }) =>
      `${product(productType).label}: serial ${serial}, firmware ${firmware}`,
  );
  return lines.join("\n");
}

// A report's device snapshot, as a person would read it.
export function describeSnapshot(snapshot) {
  const settings = Object.entries(
    readSettings({ ...snapshot, options: {} }),
  ).map(([key, value]) => `${settingLabel(key)}: ${settingValueLabel(value)}`);
  return `${describeDevices(snapshot.devices)}\n${settings.join(" · ")}`.trim();
}
