import { QueryClient } from "@tanstack/react-query";
import { createBackend } from "./backend/backend.js";
import { createStorage } from "./storage/storage.js";
import { createDeviceStores } from "./stores/deviceStores.js";
import { createNoticeStore } from "./stores/noticeStore.js";

// Most queries read the phone's own database. They need no network, and stay
// fresh until a write says otherwise.
const defaultOptions = {
  queries: { networkMode: "always", staleTime: Infinity, retry: false },
  mutations: { networkMode: "always" },
};

// Builds the app's long-lived parts on the services that an entry hands in.
export function assemble(services) {
  const storage = createStorage(services);
  return {
    ...services,
    storage,
    backend: createBackend({ ...services, storage }),
    device: createDeviceStores(services),
    notices: createNoticeStore(),
    queryClient: new QueryClient({ defaultOptions }),
  };
}
