import { useMutation, useQueryClient } from "@tanstack/react-query";

// A change to the maps or the account. Screens then read again, and sync runs.
export default function useLibraryChange(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => mutationFn(input),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ["library"] });
      queryClient.invalidateQueries({ queryKey: ["sync"] });
    },
    ...options,
  });
}
