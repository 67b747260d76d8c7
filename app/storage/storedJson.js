import { fromJsonForm, toJsonForm } from "../../common/lensMap.js";

// Whatever has `marks` may hold an ∞, which plain JSON would turn into null.
export function toStored(value) {
  return JSON.stringify(value?.marks ? toJsonForm(value) : value);
}

export function fromStored(json) {
  const value = JSON.parse(json);
  return value?.marks ? fromJsonForm(value) : value;
}
