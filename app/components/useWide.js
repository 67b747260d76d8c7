import { useWindowDimensions } from "react-native";
import { sizes } from "../theme.js";

export default function useWide() {
  return useWindowDimensions().width >= sizes.wide;
}
