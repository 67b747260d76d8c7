import { DeviceError } from "./deviceError.js";

export const REPLY_TIMEOUT_MS = 2000;

// Everything that the app is waiting to hear from the device.
export function createReplies() {
  const waits = new Set();

  // `isAnswer` sees each incoming frame. It returns true to end the wait, or
  // throws to fail it. `send` runs now, and once more after the first time-out.
  function expect({ send, isAnswer, onEnd, topic, timeoutMs }) {
    return new Promise((resolve, reject) => {
      let timer = setTimeout(retry, timeoutMs);
      const wait = { topic, isAnswer, end };

      function retry() {
        timer = setTimeout(() => end(new DeviceError("timeout")), timeoutMs);
        send();
      }

      function end(error) {
        clearTimeout(timer);
        waits.delete(wait);
        onEnd();
        if (error) reject(error);
        else resolve();
      }

      waits.add(wait);
      send();
    });
  }

  function hear(frame) {
    for (const wait of [...waits]) {
      try {
        if (wait.isAnswer(frame)) wait.end();
      } catch (error) {
        wait.end(error);
      }
    }
  }

  // A newer command on a topic ends the older one, whose retry would undo it.
  function supersede(topic) {
    for (const wait of [...waits]) {
      if (wait.topic === topic) wait.end(new DeviceError("superseded"));
    }
  }

  function failAll(kind) {
    for (const wait of [...waits]) wait.end(new DeviceError(kind));
  }

  return { expect, hear, supersede, failAll };
}

export function acksFor(parcel) {
  const unacked = new Set(parcel.map((frame) => frame.seq));
  return (frame) => {
    if (frame.type !== "ack" || !unacked.delete(frame.seq)) return false;
    if (!frame.ok) throw new DeviceError("refused", frame.error);
    return unacked.size === 0;
  };
}
