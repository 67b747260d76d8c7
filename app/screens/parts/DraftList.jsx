import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import useLibrary from "../../hooks/useLibrary.js";
import { AXIS_LABELS, countOf, lensLabel } from "../../utils/labels.js";

export default function DraftList({ onOpen }) {
  const { data: drafts } = useLibrary(["drafts"], (storage) =>
    storage.drafts.all(),
  );
  if (!drafts?.length) return null;
  return (
    <Section title="Drafts">
      {drafts.map((draft) => (
        <Row
          key={draft.id}
          icon="create-outline"
          label={lensLabel(draft) || "Unnamed lens"}
          note={`Unsaved · ${AXIS_LABELS[draft.axis]} · ${countOf(draft.marks.length, "mark")}`}
          onPress={() => onOpen(draft.id)}
        />
      ))}
    </Section>
  );
}
