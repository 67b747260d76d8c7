import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { importWrites, planImport } from "../utils/importPlan.js";
import { readLensFile } from "../utils/lensFile.js";
import useLibraryChange from "./useLibraryChange.js";
import useServices from "./useServices.js";

// An import has two steps: pick a file and see its plan, then write.
export default function useImport(onImported) {
  const { storage, files } = useServices();
  const [percent, setPercent] = useState(0);
  const [choices, setChoices] = useState({});
  const handleProgress = (share) => setPercent(Math.floor(share * 20) * 5);

  const reading = useMutation({
    async mutationFn() {
      setPercent(0);
      setChoices({});
      const file = await files.pick();
      if (!file) return null;
      const maps = await readLensFile(file, handleProgress);
      return planImport(maps, await storage.lensMaps.getAll());
    },
  });
  const plan = reading.data;
  const writes = plan ? importWrites(plan, choices) : [];

  const writing = useLibraryChange(() =>
    storage.lensMaps.importAll(writes, handleProgress),
  );

  function write() {
    setPercent(0);
    writing.mutate(null, { onSuccess: () => onImported(writes.length) });
  }

  return {
    plan,
    choices,
    setChoices,
    count: writes.length,
    percent,
    busyWith:
      (reading.isPending && "Reading") || (writing.isPending && "Importing"),
    error: (reading.error ?? writing.error)?.message,
    pickFile: reading.mutate,
    write,
  };
}
