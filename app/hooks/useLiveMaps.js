import useLensMapList from "./useLensMapList.js";

// The list without the deleted maps that it holds for their conflict.
export default function useLiveMaps() {
  return useLensMapList().data?.filter((map) => !map.deleted) ?? [];
}
