import fc from 'fast-check';
import { createFrameAssembler, MAX_FRAME_BYTES, splitFrame } from './chunks';

const PARAMETERS = { seed: 14, numRuns: 200 };
const frameList = fc.array(fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }), { maxLength: 4 });

function assembleFrames(chunks: Uint8Array[]) {
  const assembler = createFrameAssembler();
  return chunks.map(assembler.addChunk).filter((frame) => frame !== null);
}

function splitFrames(frames: Uint8Array[], maxChunkBytes: number, firstCounter = 0) {
  const chunks: Uint8Array[] = [];
  for (const frame of frames) chunks.push(...splitFrame(frame, maxChunkBytes, firstCounter + chunks.length));
  return chunks;
}

it('starts each chunk with the first flag, the last flag and a 6-bit counter', () => {
  const chunks = splitFrame(Uint8Array.of(1, 2, 3, 4, 5), 3, 63);

  expect(chunks.map((chunk) => [...chunk])).toEqual([
    [0xbf, 1, 2],
    [0x00, 3, 4],
    [0x41, 5],
  ]);
});

it('reassembles any frames at any chunk size and counter', () => {
  fc.assert(
    fc.property(
      frameList,
      fc.integer({ min: 20, max: 512 }),
      fc.nat(200),
      (frames, maxChunkBytes, counter) => {
        expect(assembleFrames(splitFrames(frames, maxChunkBytes, counter))).toEqual(frames);
      },
    ),
    PARAMETERS,
  );
});

it('returns exactly the frames of which no chunk was lost', () => {
  fc.assert(
    fc.property(frameList, fc.array(fc.nat(63), { maxLength: 6 }), (frames, lostIndices) => {
      const frameIndices = frames.flatMap((frame, index) => splitFrame(frame, 20, 0).map(() => index));
      const chunks = splitFrames(frames, 20).filter((_, index) => !lostIndices.includes(index));

      const expected = frames.filter((_, index) => !lostIndices.some((lost) => frameIndices[lost] === index));
      expect(assembleFrames(chunks)).toEqual(expected);
    }),
    PARAMETERS,
  );
});

it('reads the next frame after any bytes', () => {
  const frame = new Uint8Array(50).fill(7);
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 512 })), (garbage) => {
      expect(assembleFrames([...garbage, ...splitFrame(frame, 20, 0)]).at(-1)).toEqual(frame);
    }),
    PARAMETERS,
  );
});

it('discards a frame with a repeated chunk', () => {
  const [first, second, third] = splitFrame(new Uint8Array(50), 20, 0);

  expect(assembleFrames([first, second, second, third])).toEqual([]);
});

it.each([
  [MAX_FRAME_BYTES, 1],
  [MAX_FRAME_BYTES + 1, 0],
])('returns a frame of %i bytes %i times', (byteCount, expectedCount) => {
  expect(assembleFrames(splitFrame(new Uint8Array(byteCount), 512, 0))).toHaveLength(expectedCount);
});
