import { useState } from "react";
import { presetChanges } from "../utils/kitPreset.js";
import useDevice from "./useDevice.js";
import useReceiverSettings from "./useReceiverSettings.js";

// Before a run, `changes` is what differs. From then on it is what the run set
// out to change, each with whether the receiver now reports the value.
export default function useApplyPreset(preset) {
  const { confirmed } = useReceiverSettings();
  const changeAll = useDevice("settings", (state) => state.changeAll);
  const [run, setRun] = useState(null);
  const outstanding = presetChanges(preset, confirmed);

  async function apply() {
    setRun({ changes: outstanding, failures: null });
    const values = Object.fromEntries(
      outstanding.map(({ key, to }) => [key, to]),
    );
    setRun({ changes: outstanding, failures: await changeAll(values) });
  }

  const changes = (run?.changes ?? outstanding).map((change) => ({
    ...change,
    confirmed: confirmed[change.key] === change.to,
    failure: run?.failures?.[change.key],
  }));

  return {
    changes,
    outstanding,
    running: run?.failures === null,
    finished: Boolean(run?.failures),
    apply,
  };
}
