import { View } from "react-native";
import FieldRow from "../../components/FieldRow.jsx";
import PickerRow from "../../components/PickerRow.jsx";
import Section from "../../components/Section.jsx";
import Segmented from "../../components/Segmented.jsx";
import SymbolKeys from "../../components/SymbolKeys.jsx";
import ZoomSlider from "../../components/ZoomSlider.jsx";
import useLiveMaps from "../../hooks/useLiveMaps.js";
import { COC_PRESETS, describeCoc } from "../../utils/circleOfConfusion.js";
import {
  DISTANCE_UNIT_OPTIONS,
  lensLabel,
  mapOption,
} from "../../utils/labels.js";
import { readsAs } from "../../utils/valueFormat.js";
import styles from "./ShotForm.styles.js";

const COC_OPTIONS = [
  { value: null, label: "Custom", note: "Type your own value" },
  ...COC_PRESETS.map(({ name, cocMm, convention }) => ({
    value: name,
    label: name,
    note: `${cocMm.toFixed(3)} mm · ${convention}`,
  })),
];

function toLensOption(map) {
  const usable = map.axis === "zoom" || map.focalLengthMm !== null;
  const option = mapOption(map);
  return usable
    ? option
    : {
        ...option,
        disabled: true,
        note: `${option.note} · has no focal length`,
      };
}

export default function ShotForm({ shot, settings }) {
  const mapOptions = [
    { value: null, label: "None" },
    ...useLiveMaps().map(toLensOption),
  ];
  const { texts, values, errors, map, range } = shot;

  const bind = (field, unit) => ({
    value: texts[field],
    error: errors[field],
    note: readsAs(values[field], unit),
    onChangeText: (text) => shot.type(field, text),
  });

  return (
    <Section title="Shot">
      <PickerRow
        label="Lens map"
        options={mapOptions}
        value={map?.id ?? null}
        valueLabel={map ? lensLabel(map) : "None"}
        onChange={shot.chooseMap}
      />
      <View>
        <FieldRow label="Focal length" {...bind("focalLength", "mm")} />
        {range && (
          <ZoomSlider
            range={range}
            value={values.focalLength}
            onChange={(mm) => shot.type("focalLength", mm)}
          />
        )}
      </View>
      <FieldRow label="Aperture" {...bind("aperture", "fstop")} />
      <View>
        <FieldRow label="Focus distance" {...bind("distance", settings.unit)} />
        <View style={styles.keys}>
          <Segmented
            name="Unit"
            options={DISTANCE_UNIT_OPTIONS}
            value={settings.unit}
            onChange={shot.chooseUnit}
          />
          <SymbolKeys
            unit={settings.unit}
            text={texts.distance}
            onChangeText={(text) => shot.type("distance", text)}
          />
        </View>
      </View>
      <PickerRow
        label="Circle of confusion"
        options={COC_OPTIONS}
        value={settings.sensorPreset}
        valueLabel={describeCoc(settings)}
        onChange={shot.choosePreset}
      />
      {settings.sensorPreset === null && (
        <FieldRow label="Custom circle" {...bind("coc", "mm")} />
      )}
    </Section>
  );
}
