import { FlatList, View } from "react-native";
import Button from "../../components/Button.jsx";
import ErrorText from "../../components/ErrorText.jsx";
import Heading from "../../components/Heading.jsx";
import ReadingStrip from "../../components/ReadingStrip.jsx";
import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import SegmentedRow from "../../components/SegmentedRow.jsx";
import {
  AXIS_LABELS,
  countOf,
  lensLabel,
  mapLabel,
} from "../../utils/labels.js";
import styles from "./ImportPreview.styles.js";

const CLASH_OPTIONS = [
  { value: "skip", label: "Mine" },
  { value: "both", label: "Both" },
  { value: "replace", label: "File’s" },
];

export default function ImportPreview({
  plan,
  choices,
  count,
  error,
  onChoices,
  onImport,
}) {
  const { fresh, identical, clashes } = plan;
  const choiceAt = (index) => choices[index] ?? "skip";
  const allAlike = clashes.every((_, index) => choiceAt(index) === choiceAt(0));

  // Clashes come first, so a row's index is also its clash's.
  const items = [
    ...clashes.map((clash) => ({ ...clash, kind: "Clashing" })),
    ...fresh.map((content) => ({ content, kind: "New" })),
    ...identical.map((content) => ({ content, kind: "Identical" })),
  ];

  function renderItem({ item: { content, existing, kind }, index }) {
    const facts = `${AXIS_LABELS[content.axis]} · ${countOf(content.marks.length, "mark")}`;
    return (
      <Section>
        <Row
          label={lensLabel(content)}
          value={kind}
          note={
            existing
              ? `${facts}. Yours differs, with ${existing.marks.length}.`
              : facts
          }
        />
        {existing && (
          <SegmentedRow
            label="Keep"
            name={`Keep for ${mapLabel(content)}`}
            options={CLASH_OPTIONS}
            value={choiceAt(index)}
            onChange={(choice) => onChoices({ ...choices, [index]: choice })}
          />
        )}
      </Section>
    );
  }

  const header = (
    <View style={styles.header}>
      <ReadingStrip
        readings={{
          New: fresh.length,
          Identical: identical.length,
          Clashing: clashes.length,
        }}
      />
      {clashes.length > 1 && (
        <Section>
          <SegmentedRow
            label="Keep for all clashes"
            options={CLASH_OPTIONS}
            value={allAlike ? choiceAt(0) : null}
            onChange={(choice) => onChoices(clashes.map(() => choice))}
          />
        </Section>
      )}
      <Button
        label={
          count > 0 ? `Import ${countOf(count, "Map")}` : "Nothing to Import"
        }
        kind="primary"
        disabled={count === 0}
        onPress={onImport}
      />
      <ErrorText message={error && `Nothing was imported. ${error}`} />
      <Heading style={styles.heading}>In this file</Heading>
    </View>
  );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}
