import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";
import { readDraft } from "../utils/lensDraft.js";
import useLastMapped from "./useLastMapped.js";
import useLibraryChange from "./useLibraryChange.js";
import useNotify from "./useNotify.js";
import useServices from "./useServices.js";

const NAME_TAKEN = {
  field: "name",
  message: "A map with this maker, name and axis already exists.",
};

const createFreeKnob = () =>
  createStore((set) => ({
    position: 0,
    turnTo: (position) => set({ position }),
  }));

// The editor's working copy. Every change is stored at once.
export default function useLensDraft(opened, { onSaved, onFault }) {
  const { drafts, lensMaps } = useServices().storage;
  const queryClient = useQueryClient();
  const notify = useNotify();
  const lastMapped = useLastMapped();
  const [draft, setDraft] = useState(opened);
  const [fault, setFault] = useState(null);
  const [freeKnob] = useState(createFreeKnob);

  // The list of drafts catches up when the editor closes, not on each keystroke.
  useEffect(
    () => () => {
      queryClient.invalidateQueries({ queryKey: ["library", "drafts"] });
    },
    [queryClient],
  );

  function update(next) {
    setDraft(next);
    setFault(null);
    drafts
      .put(next.id, next)
      .catch((error) => notify(`Could not store the draft: ${error.message}`));
  }

  function refuse(found) {
    setFault(found);
    onFault(found);
  }

  const saving = useLibraryChange(lensMaps.save, {
    onError: (error) =>
      refuse({
        message: `Could not save. Your draft is kept. (${error.message})`,
      }),
    onSuccess({ outcome, map }) {
      if (outcome === "nameTaken") return refuse(NAME_TAKEN);
      if (outcome === "copied") {
        notify(
          `This map changed while you were editing, so yours was saved as a copy: ${map.name}`,
        );
      }
      lastMapped.remember(map);
      onSaved();
    },
  });

  function save() {
    const { content, fault: found } = readDraft(draft);
    if (found) refuse(found);
    else saving.mutate({ id: draft.id, base: draft.base, content });
  }

  return { draft, fault, freeKnob, update, save, saving: saving.isPending };
}
