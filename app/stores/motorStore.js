import { createStore } from "zustand/vanilla";
import { reportedPositions } from "../device/motorPositions.js";
import { axisCalibration } from "../utils/receiverState.js";
import { setEntry } from "./setEntry.js";

// All by axis, and unflipped.
// positions: where the receiver says the motors are.
// targets: where the finger is, until the receiver has answered its release.
export function createMotorStore(client) {
  const newestTouch = {};
  let paused = false;

  const store = createStore(() => ({
    positions: reportedPositions({}),
    targets: {},
    errors: {},
    move,
    release,
    letGo,
    pause() {
      paused = true;
      store.setState({ targets: {} });
    },
    resume() {
      paused = false;
    },
  }));

  // Gives a token for this touch, or null if the motor must not move now.
  function touch(axis, position, { held }) {
    const drivable =
      !paused &&
      store.getState().positions[axis] !== null &&
      axisCalibration(client.getState(), axis) !== "running";
    newestTouch[axis] = drivable ? { held } : null;
    setEntry(store, "targets", axis, drivable ? position : undefined);
    if (drivable) setEntry(store, "errors", axis, undefined);
    return newestTouch[axis];
  }

  function move(axis, position) {
    if (touch(axis, position, { held: true })) client.move(axis, position);
  }

  async function release(axis, position) {
    const mine = touch(axis, position, { held: false });
    if (!mine) return;
    const error = await client
      .release(axis, position)
      .catch((reason) => reason);
    if (newestTouch[axis] !== mine) return;
    setEntry(store, "targets", axis, undefined);
    setEntry(store, "errors", axis, error?.message);
  }

  // Ends a drag where it is, if one is going on.
  function letGo(axis) {
    const target = store.getState().targets[axis];
    if (newestTouch[axis]?.held && target !== undefined) release(axis, target);
  }

  client.onState(() => {
    store.setState({ positions: reportedPositions(client.getState()) });
  });
  client.onReset(() => {
    store.setState({ positions: reportedPositions({}), targets: {} });
  });

  return store;
}
