import { useState } from "react";
import { MAX_MARKS } from "../../../common/markRules.js";
import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import Status from "../../components/Status.jsx";
import { unitOf } from "../../utils/lensDraft.js";
import { formatMark, formatPosition } from "../../utils/valueFormat.js";
import MarkDialog from "./MarkDialog.jsx";

export default function MarkList({ draft, faultyMark, freeKnob, onChange }) {
  const [editing, setEditing] = useState(null);
  return (
    <>
      <Section title={`Marks · ${draft.marks.length} of ${MAX_MARKS}`}>
        {draft.marks.length === 0 && (
          <Row label="No marks yet" note="A map needs at least two." disabled />
        )}
        {draft.marks.map((mark) => (
          <Row
            key={mark.id}
            label={formatMark(mark.value, unitOf(draft))}
            value={formatPosition(mark.position)}
            onPress={() => setEditing(mark)}
          >
            {mark === faultyMark ? <Status tone="bad" label="Check" /> : null}
          </Row>
        ))}
      </Section>
      {editing && (
        <MarkDialog
          draft={draft}
          mark={editing}
          freeKnob={freeKnob}
          onChange={onChange}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
