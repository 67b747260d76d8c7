import { createStore } from "zustand/vanilla";

const CAMERA_TIMEOUT_MS = 5000;

const TRANSITIONS = {
  start: { during: "starting", awaited: "recording" },
  stop: { during: "stopping", awaited: "stopped" },
};

// status: unknown, stopped, starting, recording, stopping.
export function createRecordingStore(client) {
  let cameraStatus = "unknown";
  let transition = null;

  const store = createStore(() => ({
    status: "unknown",
    error: null,
    request,
  }));

  function settle(status) {
    clearTimeout(transition?.timer);
    transition = null;
    cameraStatus = status;
    store.setState({ status });
  }

  async function request(action) {
    const { cameraType = "none" } = client.getState();
    if (transition || cameraType === "none") return;

    const { during, awaited } = TRANSITIONS[action];
    const timer = setTimeout(() => settle("unknown"), CAMERA_TIMEOUT_MS);
    const mine = { awaited, timer };
    transition = mine;
    store.setState({ status: during, error: null });

    try {
      await client.command("rec", { action }, "rec");
    } catch (error) {
      if (transition !== mine) return;
      store.setState({ error: error.message });
      // Unless it was refused, the command may have arrived: the 5 s run on.
      if (error.kind === "refused") settle(cameraStatus);
    }
  }

  client.onState(({ recording }) => {
    if (recording === undefined) return;
    cameraStatus = toStatus(recording);
    if (transition && transition.awaited !== cameraStatus) return;
    store.setState({ error: null });
    settle(cameraStatus);
  });
  client.onReset(() => settle("unknown"));

  return store;
}

function toStatus(recording) {
  if (recording === null) return "unknown";
  return recording ? "recording" : "stopped";
}
