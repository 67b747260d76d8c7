import { indexMaps } from "../utils/lensList.js";
import useLibrary from "./useLibrary.js";

export default function useLensMapList() {
  return useLibrary(["list"], async ({ lensMaps }) =>
    indexMaps(await lensMaps.list()),
  );
}
