import { useState } from "react";
import { View } from "react-native";
import { AXES } from "../../../common/lensAxes.js";
import Button from "../../components/Button.jsx";
import ChoiceDialog from "../../components/ChoiceDialog.jsx";
import FieldRow from "../../components/FieldRow.jsx";
import Icon from "../../components/Icon.jsx";
import LabelledField from "../../components/LabelledField.jsx";
import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import SegmentedRow from "../../components/SegmentedRow.jsx";
import {
  AXIS_LABELS,
  DISTANCE_UNIT_OPTIONS,
  lensLabel,
  toOptions,
  UNIT_LABELS,
} from "../../utils/labels.js";
import { unitOf, withDistanceUnit, withName } from "../../utils/lensDraft.js";
import { LENS_MAKERS } from "../../utils/lensMakers.js";
import { parseTypedValue } from "../../utils/typedValue.js";
import { readsAs } from "../../utils/valueFormat.js";
import styles from "./LensDetails.styles.js";

export default function LensDetails({
  draft,
  fault,
  open,
  onToggle,
  onChange,
}) {
  const [choosingMaker, setChoosingMaker] = useState(false);
  const errorAt = (field) => (fault?.field === field ? fault.message : null);
  const set = (field) => (value) => onChange({ ...draft, [field]: value });

  const summary = (
    <Row
      label={lensLabel(draft) || "Lens"}
      note={`${AXIS_LABELS[draft.axis]} · ${UNIT_LABELS[unitOf(draft)]}`}
      aria-expanded={open}
      onPress={onToggle}
    >
      <Icon name={open ? "chevron-up" : "chevron-down"} size={18} />
    </Row>
  );
  if (!open) return <Section>{summary}</Section>;

  return (
    <Section>
      {summary}
      <View style={styles.names}>
        <LabelledField
          label="Maker"
          autoCapitalize="words"
          value={draft.maker}
          error={errorAt("maker")}
          onChangeText={set("maker")}
        >
          <Button
            name="Choose a maker"
            icon="list-outline"
            onPress={() => setChoosingMaker(true)}
          />
        </LabelledField>
        <LabelledField
          label="Lens name"
          placeholder="Such as S4/i 50mm"
          value={draft.name}
          error={errorAt("name")}
          onChangeText={(name) => onChange(withName(draft, name))}
        />
        {choosingMaker && (
          <ChoiceDialog
            title="Maker"
            options={toOptions(LENS_MAKERS)}
            value={draft.maker}
            onChoose={set("maker")}
            onClose={() => setChoosingMaker(false)}
          />
        )}
      </View>
      {/* Another axis would overwrite a saved map with one for a different ring. */}
      {draft.base ? (
        <Row label="Axis" value={AXIS_LABELS[draft.axis]} />
      ) : (
        <SegmentedRow
          label="Axis"
          options={toOptions(AXES)}
          value={draft.axis}
          onChange={set("axis")}
        />
      )}
      {draft.axis === "focus" && (
        <SegmentedRow
          label="Unit"
          options={DISTANCE_UNIT_OPTIONS}
          value={draft.distanceUnit}
          onChange={(unit) => onChange(withDistanceUnit(draft, unit))}
        />
      )}
      <FieldRow
        label="Focal length"
        note={
          readsAs(parseTypedValue(draft.focalLengthText, "mm"), "mm") ??
          "For a prime’s depth of field"
        }
        placeholder="mm"
        value={draft.focalLengthText}
        error={errorAt("focalLengthMm")}
        onChangeText={set("focalLengthText")}
      />
    </Section>
  );
}
