import {
  createFrameReader,
  cutBytes,
  encodeFrames,
} from "../../app/device/framing.js";

const PACKETS_PER_EVENT = 4;

// The air between a phone and one device. Nothing moves except at connection
// events. A write arrives at one event, and its response at the next.
export function createAir(
  device,
  { intervalMs, getMtu, isLost, isStalled, onValue },
) {
  const writes = [];
  const notifications = [];
  let responses = [];

  const valueSize = () => Math.min(getMtu() - 3, 512);
  const read = createFrameReader((frame) => {
    if (!isLost()) device.receive(frame);
  });

  device.attach((frame) => {
    if (isLost()) return;
    notifications.push(...cutBytes(encodeFrames([frame]), valueSize()));
  });

  function connectionEvent() {
    if (isStalled()) return;
    const due = responses;
    const arriving = writes.splice(0, PACKETS_PER_EVENT);
    const values = notifications.splice(0, PACKETS_PER_EVENT - due.length);
    responses = arriving.map((write) => write.respond);

    for (const { bytes } of arriving) read(bytes);
    for (const respond of due) respond();
    for (const value of values) onValue(value);
  }

  const timer = setInterval(connectionEvent, intervalMs);

  return {
    write(bytes, respond) {
      writes.push({ bytes: bytes.subarray(0, valueSize()), respond });
    },
    close() {
      clearInterval(timer);
      device.detach();
    },
  };
}
