import useLibrary from "./useLibrary.js";
import useLibraryChange from "./useLibraryChange.js";
import useServices from "./useServices.js";
import useSync from "./useSync.js";

export default function useSyncStatus() {
  const { storage } = useServices();
  const { isFetching, isPaused, error } = useSync();
  const account = useLibrary(["account"], async () => ({
    ...(await storage.account.get()),
    counts: await storage.sync.counts(),
  }));
  // Asking by hand also gives refused maps another chance.
  const retry = useLibraryChange(storage.sync.retryRefused);

  return {
    account,
    running: isFetching,
    offline: isPaused,
    error: error?.message,
    syncNow: retry.mutate,
  };
}
