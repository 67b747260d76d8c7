import { useQuery } from "@tanstack/react-query";
import useServices from "./useServices.js";

// Reads from storage, and reads again after any save, import or sync.
export default function useLibrary(key, read, options) {
  const { storage } = useServices();
  return useQuery({
    queryKey: ["library", ...key],
    queryFn: () => read(storage),
    ...options,
  });
}
