import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import useServices from "./useServices.js";

// Tells the device side and react-query what the phone is doing.
export default function useAppLifecycle() {
  const { device, watchNetwork } = useServices();

  useEffect(
    () => watchNetwork((online) => onlineManager.setOnline(online)),
    [watchNetwork],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state !== "background");
      if (state === "background") device.pause();
      if (state === "active") device.resume();
    });
    return () => subscription.remove();
  }, [device]);
}
