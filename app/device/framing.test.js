import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { createFrameReader, cutBytes, encodeFrames } from "./framing.js";

const SEEDED = { seed: 2027 };
const bytesOf = (text) => new TextEncoder().encode(text);
const frame = fc.record(
  {
    type: fc.constant("ack"),
    seq: fc.nat(),
    error: fc.string({ unit: "binary" }),
  },
  { noNullPrototype: true },
);

function readAll(packets) {
  const frames = [];
  packets.forEach(createFrameReader((each) => frames.push(each)));
  return frames;
}

function frameOfSize(size) {
  const empty = { type: "state", pad: "" };
  return { ...empty, pad: "x".repeat(size - JSON.stringify(empty).length) };
}

test("any chunking of any frames reads back the same", () => {
  fc.assert(
    fc.property(fc.array(frame), fc.array(fc.nat(60)), (frames, sizes) => {
      const bytes = [...encodeFrames(frames)];
      const packets = [...sizes.map((size) => bytes.splice(0, size)), bytes];
      assert.deepEqual(readAll(packets), frames);
    }),
    SEEDED,
  );
});

test("any junk between lines costs only its own line", () => {
  const frameAfterJunk = fc.record({ junk: fc.uint8Array(), frame });
  fc.assert(
    fc.property(fc.array(frameAfterJunk), (parts) => {
      const packets = parts.flatMap((part) => [
        part.junk,
        bytesOf("\n"),
        encodeFrames([part.frame]),
      ]);
      assert.deepEqual(
        readAll(packets),
        parts.map((part) => part.frame),
      );
    }),
    SEEDED,
  );
});

test("a character split across packets is read whole", () => {
  const sent = { type: "state", cameraType: "Caméra 🎥" };
  assert.deepEqual(readAll(cutBytes(encodeFrames([sent]), 1)), [sent]);
});

test("a line of exactly 16 KB is read", () => {
  assert.equal(readAll([encodeFrames([frameOfSize(16384)])]).length, 1);
});

test("a line over 16 KB costs only itself", () => {
  const next = { type: "ack" };
  assert.deepEqual(readAll([encodeFrames([frameOfSize(16385), next])]), [next]);
});

test("JSON that is not a frame is dropped", () => {
  assert.deepEqual(readAll([bytesOf('null\n5\n[]\n"ack"\n{}\n')]), []);
});

test("a line that is not UTF-8 is dropped", () => {
  const packets = [bytesOf('{"type":"'), [0xff], bytesOf('"}\n')];
  assert.deepEqual(readAll(packets), []);
});
