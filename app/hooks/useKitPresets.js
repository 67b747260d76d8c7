import { useMutation, useQuery } from "@tanstack/react-query";
import { findPresetNameError, presetValues } from "../utils/kitPreset.js";
import useServices from "./useServices.js";

export default function useKitPresets() {
  const { storage, newId } = useServices();
  const { presets } = storage;
  const list = useQuery({ queryKey: ["presets"], queryFn: presets.all });
  const onSuccess = () => list.refetch();

  const saving = useMutation({
    async mutationFn({ name, settings }) {
      const error = findPresetNameError(name, await presets.all());
      if (error) throw new Error(error);
      const id = newId();
      await presets.put(id, {
        id,
        name: name.trim(),
        values: presetValues(settings),
      });
    },
    onSuccess,
  });
  const removing = useMutation({
    mutationFn: (id) => presets.remove(id),
    onSuccess,
  });

  return { list, saving, removing };
}
