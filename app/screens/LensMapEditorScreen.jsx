import { useRef, useState } from "react";
import Columns from "../components/Columns.jsx";
import ErrorText from "../components/ErrorText.jsx";
import Loaded from "../components/Loaded.jsx";
import useWide from "../components/useWide.js";
import useLensDraft from "../hooks/useLensDraft.js";
import useOpenedDraft from "../hooks/useOpenedDraft.js";
import { findDraftMarkFault, unitOf } from "../utils/lensDraft.js";
import CurveChoice from "./parts/CurveChoice.jsx";
import LensDetails from "./parts/LensDetails.jsx";
import MappingDial from "./parts/MappingDial.jsx";
import MarkList from "./parts/MarkList.jsx";
import Screen from "./parts/Screen.jsx";
import UnsavedDraftNote from "./parts/UnsavedDraftNote.jsx";

const DETAIL_FIELDS = ["maker", "name", "focalLengthMm"];

export default function LensMapEditorScreen({ route, navigation }) {
  const opened = useOpenedDraft(route.params.id);
  if (!opened.data) {
    return (
      <Screen title="Lens Map">
        <Loaded query={opened} />
      </Screen>
    );
  }
  return (
    <Editor
      key={route.params.id}
      opened={opened.data}
      onClose={navigation.goBack}
    />
  );
}

function Editor({ opened, onClose }) {
  const scroll = useRef(null);
  const wide = useWide();
  const [detailsOpen, setDetailsOpen] = useState(opened.draft.name === "");

  function handleFault({ field }) {
    if (DETAIL_FIELDS.includes(field)) setDetailsOpen(true);
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  const { draft, fault, freeKnob, update, save, saving } = useLensDraft(
    opened.draft,
    { onSaved: onClose, onFault: handleFault },
  );
  const markFault = findDraftMarkFault(draft);

  const details = (
    <LensDetails
      draft={draft}
      fault={fault}
      open={detailsOpen}
      onToggle={() => setDetailsOpen(!detailsOpen)}
      onChange={update}
    />
  );
  const dial = (
    <>
      {!wide && details}
      <MappingDial draft={draft} freeKnob={freeKnob} onChange={update} />
      {markFault?.mark && !fault && <ErrorText message={markFault.message} />}
    </>
  );
  const marks = (
    <>
      {wide && details}
      {!markFault && (
        <CurveChoice
          marks={draft.marks}
          unit={unitOf(draft)}
          curve={draft.curve}
          onChange={(curve) => update({ ...draft, curve })}
        />
      )}
      <MarkList
        draft={draft}
        faultyMark={markFault?.mark}
        freeKnob={freeKnob}
        onChange={update}
      />
    </>
  );

  return (
    <Screen
      title={draft.name.trim() || "New Lens Map"}
      action={{ label: "Save", busy: saving, onPress: save }}
      scrollRef={scroll}
      belowField={32}
    >
      {opened.restored && (
        <UnsavedDraftNote id={draft.id} onDiscarded={onClose} />
      )}
      {!DETAIL_FIELDS.includes(fault?.field) && (
        <ErrorText message={fault?.message} />
      )}
      <Columns first={dial} second={marks} />
    </Screen>
  );
}
