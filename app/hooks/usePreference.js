import { useQuery, useQueryClient } from "@tanstack/react-query";
import useNotify from "./useNotify.js";
import useServices from "./useServices.js";

// A small value that is remembered between launches.
export default function usePreference(key, initial) {
  const { preferences } = useServices().storage;
  const queryClient = useQueryClient();
  const notify = useNotify();
  const queryKey = ["preference", key];
  const { data, isFetched } = useQuery({
    queryKey,
    queryFn: () => preferences.get(key),
  });

  function set(value) {
    queryClient.setQueryData(queryKey, value);
    preferences
      .put(key, value)
      .catch((error) => notify(`Could not remember this: ${error.message}`));
  }

  return { value: data ?? initial, loaded: isFetched, set };
}
