import { createStore } from "zustand/vanilla";

const RECONNECT_FOR_MS = 30_000;
const RECONNECT_PAUSE_MS = 1000;

// status: disconnected, connecting, connected, reconnecting.
// reported: what the device has said over the present link.
export function createConnectionStore(client) {
  // Counts changes of intent, so that a late result of an older one is ignored.
  let intent = 0;
  let deadline = null;
  let nextTry = null;

  const store = createStore(() => ({
    status: "disconnected",
    device: null,
    error: null,
    reported: {},
    connect,
    disconnect: () => end(null),
    refresh: () => client.readState(),
    verify,
  }));

  function changeIntent() {
    clearTimeout(deadline);
    clearTimeout(nextTry);
    return ++intent;
  }

  function end(error) {
    changeIntent();
    store.setState({ status: "disconnected", device: null, error });
    client.disconnect();
  }

  // Resolves to whether the device is now connected.
  async function connect(device) {
    const mine = changeIntent();
    store.setState({ status: "connecting", device, error: null });
    try {
      await client.connect(device.id);
    } catch ({ message }) {
      if (mine === intent) {
        end(`Could not connect to ${device.name}. ${message}`);
      }
    }
    if (mine !== intent) return false;
    store.setState({ status: "connected" });
    return true;
  }

  // What a silent device last said cannot be trusted, so that link is remade.
  async function verify() {
    if (store.getState().status !== "connected") return;
    const error = await client.readState().catch((reason) => reason);
    if (error?.kind === "timeout") reconnect();
  }

  function reconnect() {
    const { status, device } = store.getState();
    if (status !== "connected") return;
    const mine = changeIntent();
    store.setState({ status: "reconnecting" });
    deadline = setTimeout(
      () => end(`Lost the connection to ${device.name}.`),
      RECONNECT_FOR_MS,
    );

    async function tryOnce() {
      try {
        await client.connect(device.id);
        if (mine !== intent) return;
        clearTimeout(deadline);
        store.setState({ status: "connected" });
      } catch {
        if (mine === intent) nextTry = setTimeout(tryOnce, RECONNECT_PAUSE_MS);
      }
    }
    tryOnce();
  }

  client.onLost(reconnect);
  client.onReset(() => store.setState({ reported: {} }));
  // Positions change too often to redraw every screen. They have their own store.
  client.onState(({ positions, ...changes }) => {
    if (Object.keys(changes).length === 0) return;
    store.setState(({ reported }) => ({
      reported: { ...reported, ...changes },
    }));
  });

  return store;
}
