import fc from 'fast-check';
import { createPacket, createSignedPacket } from '../../../test/support/meshPackets';
import { createPacketCodes, decodePacketCode, decodePacketPart, encodePacketCode } from './packetCode';
import { decodePart, decodePayload } from './payload';

const PACKET = createSignedPacket({ lat: 46.56037, lon: 7.83851, accuracyMeters: 8, fixAgeSeconds: 3 });
const LONGEST_PACKET = createSignedPacket({ text: '🆘'.repeat(140), tag: '🆘'.repeat(16) });

const getContents = (packet) => createPacketCodes(packet).map(({ content }) => content);

it('encodes a template as one code that decodes to the packet', () => {
  expect(getContents(PACKET).map(decodePacketCode)).toEqual([PACKET]);
});

it('splits the longest message into three parts that concatenate to its code', () => {
  const chunks = getContents(LONGEST_PACKET).map((content) => decodePacketPart(content).chunk);

  expect([chunks.length, decodePacketCode(chunks.join(''))]).toEqual([3, LONGEST_PACKET]);
});

it('gives the parts of another revision another series id', () => {
  const getSeriesId = (packet) => decodePacketPart(getContents(packet)[0]).seriesId;

  expect(getSeriesId({ ...LONGEST_PACKET, ageSeconds: 60 })).not.toBe(getSeriesId(LONGEST_PACKET));
});

it('returns no code for a packet that needs more than nine parts', () => {
  expect(createPacketCodes(createPacket({ extension: 'x'.repeat(3000) }))).toEqual([]);
});

it('uses only the alphanumeric mode of QR', () => {
  expect([PACKET, LONGEST_PACKET].flatMap(getContents).join('')).toMatch(/^[0-9A-Z:/]+$/);
});

it('is neither a payload nor a part for the decoders of a released phone', () => {
  const contents = [PACKET, LONGEST_PACKET].flatMap(getContents);

  expect(contents.filter((content) => decodePayload(content) ?? decodePart(content))).toEqual([]);
});

it('ignores a byte-order mark and a final line break', () => {
  expect(decodePacketCode(`\uFEFF${encodePacketCode(PACKET)}\r\n`)).toEqual(PACKET);
});

it('returns null for arbitrary content after the prefix', () => {
  const contents = fc.oneof(fc.string(), fc.stringMatching(/^[A-Z2-7]{0,80}$/));

  fc.assert(
    fc.property(contents, (content) => decodePacketCode(`SOS2:${content}`) === null),
    { seed: 1 },
  );
});
