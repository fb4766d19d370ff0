import fc from 'fast-check';
import vectors from '../../../docs/vectors/qr.json';
import { createPartAssembler } from './createPartAssembler';
import { createMessageCodes, decodePart, decodePayload, encodePayload } from './payload';

const createContents = (message) => createMessageCodes(message).map(({ content }) => content);

function decodeContents(contents) {
  if (contents.length === 1) return decodePayload(contents[0]);
  const assembler = createPartAssembler();
  return decodePayload(contents.map((content) => assembler.addPart(decodePart(content), 0)).at(-1).payload);
}

const createTextArbitrary = (characters, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength, size: 'max' });
const createDegreesArbitrary = (max) =>
  fc.oneof(
    fc.constantFrom(0, max, -max),
    fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5),
  );
const messages = fc.record({
  id: createTextArbitrary('aZ09-_.~', 64),
  senderTag: fc.option(createTextArbitrary('a@山🆘', 16)),
  ts: fc.maxSafeInteger(),
  text: fc
    .oneof(createTextArbitrary('a|@ ,.1é遭🆘', 140), createTextArbitrary('|遭🆘', 140))
    .filter((text) => text.trim() !== ''),
  location: fc.option(fc.record({ lat: createDegreesArbitrary(90), lon: createDegreesArbitrary(180) })),
});
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const MESSAGE = { id: 'a', senderTag: null, ts: 0, text: 'Lost', location: null };

describe('test vectors', () => {
  it.each(vectors.messages)('encodes $name', ({ message, codes }) => {
    expect(createContents(message)).toEqual(codes);
  });

  it.each(vectors.messages)('decodes $name', ({ message, codes }) => {
    expect(decodeContents(codes)).toMatchObject(message);
  });

  it.each(vectors.plainText)('does not decode $name', ({ content }) => {
    expect([decodePayload(content), decodePart(content)]).toEqual([null, null]);
  });
});

describe('createMessageCodes', () => {
  it.each([
    [300, 1],
    [301, 2],
  ])('splits a payload of %d bytes into %d codes', (byteCount, codeCount) => {
    const text = '遭'.repeat(90) + 'x'.repeat(byteCount - 280);

    expect(createContents({ ...MESSAGE, text })).toHaveLength(codeCount);
  });

  it('round-trips any message, with its parts in reverse order', () => {
    fc.assert(
      fc.property(messages, (message) => {
        expect(decodeContents(createContents(message).reverse())).toMatchObject(message);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps each code within 300 bytes', () => {
    fc.assert(
      fc.property(messages.map(createContents), (contents) =>
        contents.every((content) => Buffer.byteLength(content) <= 300),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('splits no code point', () => {
    fc.assert(
      fc.property(messages.map(createContents), (contents) =>
        contents.every((content) => content.isWellFormed()),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('encodePayload', () => {
  it('preserves the field boundaries when a forwarded tag contains the separator', () => {
    expect(encodePayload({ ...MESSAGE, senderTag: 'A|B' })).toBe('SOS1|a|A¦B|0|Lost');
  });
});

describe('decoding', () => {
  it('never throws on malformed content', () => {
    const fields = fc.array(fc.oneof(fc.constantFrom('a', '0', '1/2', ''), fc.string({ unit: 'binary' })));

    fc.assert(
      fc.property(fc.constantFrom('SOS1', 'SOS1P'), fields, (prefix, values) => {
        const content = [prefix, ...values].join('|');

        expect(() => [decodePayload(content), decodePart(content)]).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each(['%s\n', '%s\r\n', '\uFEFF%s'])('decodes the payload in %j as the clean one', (format) => {
  const payload = 'SOS1|a1|Trail2|1718000000|Injured @46.56037,7.83851';

  expect(decodePayload(format.replace('%s', payload))).toMatchObject({
    text: 'Injured',
    location: { lat: 46.56037, lon: 7.83851 },
  });
});
