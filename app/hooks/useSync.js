import useBackendJob from "./useBackendJob.js";
import useServices from "./useServices.js";

export default function useSync() {
  const { backend, flags } = useServices();
  return useBackendJob({
    key: "sync",
    job: backend.sync,
    changes: "library",
    enabled: flags.cloudSync,
  });
}
