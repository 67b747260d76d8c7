const NEWLINE = 0x0a;
const MAX_LINE_BYTES = 16 * 1024;

const encoder = new TextEncoder();

export function encodeFrames(frames) {
  const lines = frames.map((frame) => `${JSON.stringify(frame)}\n`);
  return encoder.encode(lines.join(""));
}

export function cutBytes(bytes, size) {
  const count = Math.ceil(bytes.length / size);
  return Array.from({ length: count }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}

// Gives a function to feed packets to. A packet can end anywhere, even inside
// a character, so bytes are decoded only once their line is whole.
export function createFrameReader(onFrame) {
  let line = [];
  return function read(bytes) {
    for (const byte of bytes) {
      if (byte === NEWLINE) {
        const frame = line.length <= MAX_LINE_BYTES ? parseLine(line) : null;
        line = [];
        if (typeof frame?.type === "string") onFrame(frame);
      } else if (line.length <= MAX_LINE_BYTES) {
        line.push(byte);
      }
    }
  };
}

function parseLine(line) {
  try {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    return JSON.parse(decoder.decode(Uint8Array.from(line)));
  } catch {
    return null;
  }
}
