import { BleErrorCode } from "../../app/device/bleConstants.js";

export function bleError(name, details) {
  return Object.assign(new Error(name), {
    errorCode: BleErrorCode[name],
    androidErrorCode: null,
    reason: null,
    ...details,
  });
}
