import fc from 'fast-check';
import { createNumberedCodes, isSingleCodeDense, parseMakerText } from './maker';

describe('parseMakerText', () => {
  it('accepts 500 emoji', () => {
    expect(parseMakerText('🆘'.repeat(500)).isValid).toBe(true);
  });

  it('refuses 501 code points with their count', () => {
    expect(parseMakerText('a'.repeat(501)).error).toEqual({
      reason: 'too-long',
      length: 501,
      maxLength: 500,
    });
  });
});

it.each([
  [300, false],
  [301, true],
])('isSingleCodeDense reports %d Japanese characters as %s', (length, isDense) => {
  expect(isSingleCodeDense('遭'.repeat(length))).toBe(isDense);
});

describe('createNumberedCodes', () => {
  it('leaves 300 bytes as one plain code', () => {
    expect(createNumberedCodes('a'.repeat(300))).toMatchObject([{ content: 'a'.repeat(300) }]);
  });

  it('splits 302 bytes into two equal numbered parts', () => {
    expect(createNumberedCodes('a'.repeat(302))).toMatchObject([
      { content: `1/2 ${'a'.repeat(151)}` },
      { content: `2/2 ${'a'.repeat(151)}` },
    ]);
  });

  it('splits any long text into parts that concatenate to it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 301, maxLength: 500, size: 'max' }), (text) => {
        const chunks = createNumberedCodes(text).map(({ content }) => content.slice('1/2 '.length));

        expect(chunks.join('')).toBe(text);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
