import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import useDevice from "./useDevice.js";

// Scans for as long as the calling screen is in front.
export default function useScan() {
  const scan = useDevice("scan");
  const { start, stop } = scan;
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    start();
    return stop;
  }, [focused, start, stop]);

  return scan;
}
