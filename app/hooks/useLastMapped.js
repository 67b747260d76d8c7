import { newDraft } from "../utils/lensDraft.js";
import useNotify from "./useNotify.js";
import useServices from "./useServices.js";

const KEY = "lastMapped";

// A new map starts with the maker and the distance unit that were saved last.
export default function useLastMapped() {
  const { preferences } = useServices().storage;
  const notify = useNotify();

  async function startDraft(id) {
    return newDraft(id, (await preferences.get(KEY)) ?? {});
  }

  // Only a focus map says which distance unit the user works in.
  async function store({ maker, axis, unit }) {
    const last = await preferences.get(KEY);
    const distanceUnit = axis === "focus" ? unit : last?.distanceUnit;
    await preferences.put(KEY, { maker, distanceUnit });
  }

  function remember(map) {
    store(map).catch((error) =>
      notify(`Could not remember this: ${error.message}`),
    );
  }

  return { startDraft, remember };
}
