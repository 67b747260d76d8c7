import { parseTypedValue } from "./typedValue.js";

export const MIN_COC_MM = 0.005;
export const MAX_COC_MM = 0.1;

const ASC = "ASC manual, for the film format";

function bySensor(name, widthMm, heightMm) {
  const cocMm = Number((Math.hypot(widthMm, heightMm) / 1500).toFixed(3));
  return { name, cocMm, convention: "Sensor diagonal / 1500" };
}

export const COC_PRESETS = [
  { name: "Full frame", cocMm: 0.03, convention: "Still photography" },
  { name: "35 mm cine", cocMm: 0.025, convention: ASC },
  { name: "16 mm cine", cocMm: 0.015, convention: ASC },
  bySensor("Super 35", 24.89, 18.66),
  bySensor("Micro Four Thirds", 17.3, 13),
  bySensor("ARRI Alexa 35", 27.99, 19.22),
  bySensor("ARRI Alexa Mini LF", 36.7, 25.54),
  bySensor("ARRI Alexa 65", 54.12, 25.58),
  bySensor("Blackmagic Pocket 6K", 23.1, 12.99),
  bySensor("RED Komodo", 27.03, 14.26),
  bySensor("RED V-Raptor", 40.96, 21.6),
  bySensor("Sony Venice 2", 35.94, 23.96),
];

export const DEFAULT_DOF_SETTINGS = {
  cocMm: 0.03,
  sensorPreset: "Full frame",
  unit: "m",
};

export function parseCoc(text) {
  const cocMm = parseTypedValue(text, "mm");
  return cocMm >= MIN_COC_MM && cocMm <= MAX_COC_MM ? cocMm : null;
}

export function describeCoc({ sensorPreset, cocMm }) {
  return sensorPreset
    ? `${sensorPreset} · ${cocMm.toFixed(3)}`
    : `Custom · ${cocMm}`;
}
