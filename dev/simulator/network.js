import { createStore } from "zustand/vanilla";

// Puts an airplane mode in front of `fetch`.
export function createSimulatedNetwork(fetch) {
  const switches = createStore(() => ({ offline: false }));

  const services = {
    async fetch(url, options) {
      if (switches.getState().offline) throw new TypeError("Offline");
      return fetch(url, options);
    },
    watchNetwork(onChange) {
      onChange(!switches.getState().offline);
      return switches.subscribe(({ offline }) => onChange(!offline));
    },
  };

  return { switches, set: switches.setState, services };
}
