import { useMutation, useQueryClient } from "@tanstack/react-query";
import { readReport } from "../../common/report.js";
import useServices from "./useServices.js";

export default function useSendReport(onQueued) {
  const { backend, appVersion } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input) {
      const { report, fault } = readReport({ ...input, appVersion });
      if (fault) throw new Error(fault.message);
      return backend.reports.add(report);
    },
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ["reports"] });
      queryClient.invalidateQueries({ queryKey: ["reportDelivery"] });
      onQueued();
    },
  });
}
