import { useQuery } from "@tanstack/react-query";
import { draftOf } from "../utils/lensDraft.js";
import useLastMapped from "./useLastMapped.js";
import useServices from "./useServices.js";

// What the editor starts from: a stored draft, else the map, else a blank. It
// is read once, so that a sync cannot change the editor under the user's hands.
export default function useOpenedDraft(id) {
  const { drafts, lensMaps } = useServices().storage;
  const { startDraft } = useLastMapped();

  async function open() {
    const draft = await drafts.get(id);
    if (draft) return { draft, restored: true };
    const map = await lensMaps.get(id);
    if (map) return { draft: draftOf(map), restored: false };
    return { draft: await startDraft(id), restored: false };
  }

  return useQuery({
    queryKey: ["editor", id],
    queryFn: open,
    gcTime: 0,
    structuralSharing: false,
  });
}
