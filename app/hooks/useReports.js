import { useQuery } from "@tanstack/react-query";
import useServices from "./useServices.js";

export default function useReports() {
  const { reports } = useServices().storage;
  return useQuery({
    queryKey: ["reports"],
    queryFn: async () => (await reports.all()).reverse(),
  });
}
