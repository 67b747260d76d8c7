import { createStore } from "zustand/vanilla";

// One short message at a time about something that just happened.
export function createNoticeStore() {
  let count = 0;
  return createStore((set) => ({
    notice: null,
    show: (text) => set({ notice: { id: ++count, text } }),
    dismiss: () => set({ notice: null }),
  }));
}
