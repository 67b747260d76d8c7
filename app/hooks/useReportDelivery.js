import useBackendJob from "./useBackendJob.js";
import useServices from "./useServices.js";

export default function useReportDelivery() {
  const { backend } = useServices();
  return useBackendJob({
    key: "reportDelivery",
    job: backend.reports.flush,
    changes: "reports",
  });
}
