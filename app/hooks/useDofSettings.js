import { DEFAULT_DOF_SETTINGS } from "../utils/circleOfConfusion.js";
import usePreference from "./usePreference.js";

export default function useDofSettings() {
  return usePreference("depthOfField", DEFAULT_DOF_SETTINGS);
}
