import { useMutation } from "@tanstack/react-query";
import { AXES } from "../../common/lensAxes.js";
import { lensLabel } from "../utils/labels.js";
import { draftOf } from "../utils/lensDraft.js";
import { lensFileName, writeLensFile } from "../utils/lensFile.js";
import useLastMapped from "./useLastMapped.js";
import useLibraryChange from "./useLibraryChange.js";
import useNotify from "./useNotify.js";
import useServices from "./useServices.js";

// What the Lens Maps screen can do. A failure is shown as a notice.
export default function useMapActions(openEditor) {
  const { storage, files, newId } = useServices();
  const { lensMaps, drafts } = storage;
  const { startDraft } = useLastMapped();
  const notify = useNotify();
  const failing = (verb) => ({
    onError: (error) => notify(`Could not ${verb}: ${error.message}`),
  });

  const share = useMutation({
    mutationFn: async ({ title, read }) =>
      files.share(lensFileName(title), writeLensFile(await read())),
    ...failing("share"),
  }).mutate;

  async function draftCopy(summary) {
    const copy = { ...(await lensMaps.get(summary.id)), id: newId() };
    const name = await lensMaps.freeName(copy);
    const marks = copy.marks.map((mark) => ({ ...mark, id: newId() }));
    await drafts.put(copy.id, {
      ...draftOf({ ...copy, name, marks }),
      base: null,
    });
    openEditor(copy.id);
  }

  async function draftOtherAxis({ maker, name }) {
    const mapped = (await lensMaps.getLens({ maker, name })).map(
      (map) => map.axis,
    );
    const axis = AXES.find((each) => !mapped.includes(each));
    if (!axis) return notify(`${name} already has a map for each axis.`);
    const id = newId();
    await drafts.put(id, { ...(await startDraft(id)), maker, name, axis });
    openEditor(id);
  }

  const mapOtherAxis = useMutation({
    mutationFn: draftOtherAxis,
    ...failing("start the map"),
  }).mutate;
  const duplicate = useMutation({
    mutationFn: draftCopy,
    ...failing("duplicate"),
  }).mutate;
  const remove = useLibraryChange(lensMaps.remove, failing("delete")).mutate;

  return {
    create: () => openEditor(newId()),
    mapOtherAxis,
    duplicate,
    remove,
    shareMap: (map) =>
      share({
        title: `${lensLabel(map)} ${map.axis}`,
        read: async () => [await lensMaps.get(map.id)],
      }),
    shareLens: (map) =>
      share({ title: lensLabel(map), read: () => lensMaps.getLens(map) }),
    shareAll: () =>
      share({ title: "Barrelmark lens maps", read: lensMaps.getAll }),
  };
}
