import { useState } from "react";
import { COC_PRESETS, parseCoc } from "../utils/circleOfConfusion.js";
import { readShot, zoomRange } from "../utils/shot.js";
import { parseTypedValue } from "../utils/typedValue.js";
import { formatMark } from "../utils/valueFormat.js";
import useNotify from "./useNotify.js";
import useServices from "./useServices.js";

// The Depth of Field form. `settings` are the remembered ones, already loaded.
export default function useShot(settings, setSettings) {
  const { lensMaps } = useServices().storage;
  const notify = useNotify();
  const { unit } = settings;
  const [map, setMap] = useState(null);
  const [texts, setTexts] = useState({
    focalLength: "50",
    aperture: "2.8",
    distance: unit === "ft" ? "10" : "3",
    coc: String(settings.cocMm),
  });
  const range = zoomRange(map);
  const setText = (field, text) =>
    setTexts((old) => ({ ...old, [field]: String(text) }));

  function type(field, text) {
    setText(field, text);
    // A prime has one focal length, so typing another leaves its map.
    if (field === "focalLength" && !range) setMap(null);
    if (field === "coc" && parseCoc(text)) {
      setSettings({ ...settings, cocMm: parseCoc(text) });
    }
  }

  function takeMap(chosen) {
    setMap(chosen);
    if (chosen) {
      setText("focalLength", zoomRange(chosen)?.min ?? chosen.focalLengthMm);
    }
  }

  function chooseMap(id) {
    lensMaps.get(id).then(takeMap, (error) => notify(error.message));
  }

  function choosePreset(sensorPreset) {
    const { cocMm } =
      COC_PRESETS.find(({ name }) => name === sensorPreset) ?? settings;
    setText("coc", cocMm);
    setSettings({ ...settings, sensorPreset, cocMm });
  }

  // Spelling out the old unit keeps the distance exactly what it was.
  function chooseUnit(next) {
    const distance = parseTypedValue(texts.distance, unit);
    const hasNoUnit = distance === parseTypedValue(texts.distance, next);
    if (distance && hasNoUnit) setText("distance", formatMark(distance, unit));
    setSettings({ ...settings, unit: next });
  }

  return {
    ...readShot(texts, { unit, range }),
    texts,
    map,
    range,
    type,
    chooseMap,
    choosePreset,
    chooseUnit,
  };
}
