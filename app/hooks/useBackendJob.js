import { useQuery, useQueryClient } from "@tanstack/react-query";

const RETRY_MS = 30_000;

// Runs `job` on launch, on reconnect, on foreground and when its key is
// invalidated, and on a timer while it fails. Offline, it waits.
export default function useBackendJob({ key, job, changes, enabled }) {
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: [changes] });

  return useQuery({
    queryKey: [key],
    queryFn: () =>
      job()
        .finally(refresh)
        .then(() => null),
    enabled,
    // Only a query that has data is started anew when invalidated mid-run.
    initialData: null,
    staleTime: 0,
    networkMode: "online",
    refetchOnReconnect: true,
    refetchInterval: (query) => (query.state.error ? RETRY_MS : false),
  });
}
