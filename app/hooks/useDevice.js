import { useStore } from "zustand";
import useServices from "./useServices.js";

// Reads one of the stores of stores/deviceStores.js, whole or by a selector.
export default function useDevice(storeName, selector) {
  return useStore(useServices().device[storeName], selector);
}
