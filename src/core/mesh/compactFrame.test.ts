import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import vectors from '../../../docs/vectors/mesh-compact.json';
import { COMPACT_ENCODER, encodeTtlUpdates } from './compactFrame';
import { decodeFrame } from './frame';
import { computeShortId } from './shortId';

const ENCODERS_BY_KIND = {
  packet: ({ packet }) => COMPACT_ENCODER.encodePacket(packet),
  summary: ({ entries }) => COMPACT_ENCODER.encodeSummary(entries),
  acknowledgements: ({ entries }) => COMPACT_ENCODER.encodeAcknowledgements(entries),
  'ttl-updates': ({ updates }) => encodeTtlUpdates(updates),
};

describe('docs/vectors/mesh-compact.json', () => {
  it.each(vectors.frames)('decodes $name', ({ hex, frame }) => {
    expect(decodeFrame(hexToBytes(hex))).toEqual(frame);
  });

  it.each(vectors.frames)('encodes $name', ({ hex, frame }) => {
    expect(bytesToHex(ENCODERS_BY_KIND[frame.kind](frame))).toBe(hex);
  });

  it.each(vectors.shortIds)('derives the short id of $id', ({ id, shortId }) => {
    expect(computeShortId(id)).toBe(shortId);
  });
});
