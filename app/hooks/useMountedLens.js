import { listLenses } from "../utils/lensList.js";
import { findProduct } from "../utils/receiverState.js";
import useDevice from "./useDevice.js";
import useLibrary from "./useLibrary.js";
import useLiveMaps from "./useLiveMaps.js";
import usePreference from "./usePreference.js";

// The lens on the connected receiver's camera, and its maps by axis.
export default function useMountedLens() {
  const serial = useDevice(
    "connection",
    (state) => findProduct(state.reported, "receiver")?.serial,
  );
  const choice = usePreference(`mountedLens:${serial}`, null);
  const lenses = listLenses(useLiveMaps());
  const lens = lenses.find(({ key }) => key === choice.value) ?? null;
  const { data } = useLibrary(["lens", lens?.key], ({ lensMaps }) =>
    lens ? lensMaps.getLens(lens) : [],
  );
  const maps = Object.fromEntries((data ?? []).map((map) => [map.axis, map]));

  return { lenses, lens, maps, mount: choice.set };
}
