import { encodeFrames } from "./framing.js";

const MAX_UPDATES_PER_SECOND = 30;
const REST_MS = Math.ceil(1000 / MAX_UPDATES_PER_SECOND);

// Decides what goes into the next write, at the moment the link is free.
// Commands go first, in order. An axis keeps only its newest position, so no
// backlog can build up behind the finger. A parcel is an array of frames.
export function createSender(link) {
  const commands = new Set();
  const positions = new Map();
  const restingAxes = new Map();
  let writing = false;

  async function pump() {
    if (writing) return;
    const frames = fillWrite();
    if (frames.length === 0) return;
    writing = true;
    // A failed write ends the link, and the link reports that by itself.
    await link.send(...frames).catch(() => {});
    writing = false;
    pump();
  }

  // Taking no more than fits one write keeps a later REC from waiting long.
  function fillWrite() {
    const frames = [];
    const fits = (parcel) =>
      frames.length === 0 ||
      encodeFrames([...frames, ...parcel]).length <= link.writeSize();

    for (const parcel of commands) {
      if (!fits(parcel)) return frames;
      frames.push(...parcel);
      commands.delete(parcel);
    }
    for (const [axis, parcel] of positions) {
      if (restingAxes.has(axis) || !fits(parcel)) continue;
      frames.push(...parcel);
      positions.delete(axis);
      rest(axis);
    }
    return frames;
  }

  function rest(axis) {
    const timer = setTimeout(() => {
      restingAxes.delete(axis);
      pump();
    }, REST_MS);
    restingAxes.set(axis, timer);
  }

  return {
    sendCommand(parcel) {
      commands.add(parcel);
      pump();
    },
    sendPosition(axis, parcel) {
      positions.set(axis, parcel);
      pump();
    },
    withdraw(parcel) {
      commands.delete(parcel);
      for (const [axis, unsent] of positions) {
        if (unsent === parcel) positions.delete(axis);
      }
    },
    clear() {
      commands.clear();
      positions.clear();
      for (const timer of restingAxes.values()) clearTimeout(timer);
      restingAxes.clear();
    },
  };
}
