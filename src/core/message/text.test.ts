import fc from 'fast-check';
import {
  countCodePoints,
  normalizeText,
  parseMultilineText,
  parseSenderTag,
  parseText,
  sanitizeText,
} from './text';

const awkwardCharacters = fc.constantFrom(
  ...' \n\r\t\0\u0085\u2028\u202E\u2066\u0301e｜ＡΩ',
  '\uD83D',
  '\uDE00',
);
const inputs = fc.string({ unit: fc.oneof(awkwardCharacters, fc.string({ unit: 'binary', maxLength: 1 })) });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('sanitizeText', () => {
  it.each([
    ['joins lines with one space', 'Camp\r\n\t2', 'Camp 2'],
    ['removes control characters', 'S\0O\u001BS\u009F', 'SOS'],
    ['removes bidirectional overrides', '\u202Eabc\u202C\u2067', 'abc'],
    ['replaces an unpaired surrogate', 'a\uD83D', 'a\uFFFD'],
    ['keeps a joined emoji', '👩‍🚒', '👩‍🚒'],
    ['keeps markup as text', '<b>tel:1</b>', '<b>tel:1</b>'],
  ])('%s', (_name, input, expectedText) => {
    expect(sanitizeText(input)).toBe(expectedText);
  });

  it('leaves no control, override or surrogate code point in any input', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        expect(sanitizeText(input)).not.toMatch(/[\p{Cc}\p{Cs}\u2028\u2029\u202A-\u202E\u2066-\u2069]/u);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('normalizeText', () => {
  it('is idempotent', () => {
    fc.assert(
      fc.property(inputs.map(normalizeText), (text) => normalizeText(text) === text),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🆘遭')).toBe(3);
  });
});

describe('parseText', () => {
  it('counts a decomposed accent after composing it', () => {
    expect(parseText(' e\u0301 ', 1)).toEqual({ isValid: true, text: '\u00E9' });
  });

  it('refuses text above the limit with its length', () => {
    expect(parseText('🆘'.repeat(141), 140).error).toEqual({
      reason: 'too-long',
      length: 141,
      maxLength: 140,
    });
  });

  it.each(['', ' \n', '\u200B \u200B'])('refuses the blank text %j', (input) => {
    expect(parseText(input, 140).error).toEqual({ reason: 'empty' });
  });
});

describe('parseMultilineText', () => {
  it('keeps tabs and converts each line break to a line feed', () => {
    expect(parseMultilineText('a\r\n\r\n\tb\u2028c\0\n', 500).text).toBe('a\n\n\tb\nc');
  });
});

describe('parseSenderTag', () => {
  it.each([
    ['  Trail   2 ', 'Trail 2'],
    ['Ｔｒａｉｌ\u3000２', 'Trail 2'],
    ['ﾔﾏﾀﾞ', 'ヤマダ'],
    ['O’Brien', "O'Brien"],
    ['O´Brien', 'O´Brien'],
    ['น้ำ', 'น้ำ'],
    ['Zoe\u0308', 'Zo\u00EB'],
    [' \u200B', ''],
  ])('accepts %j as %j', (input, text) => {
    expect(parseSenderTag(input)).toEqual({ isValid: true, text });
  });

  it.each(['a|b', 'a｜b'])('refuses the separator in %j', (input) => {
    expect(parseSenderTag(input).error).toEqual({ reason: 'forbidden-character', character: '|' });
  });

  it('refuses 17 code points', () => {
    expect(parseSenderTag('a'.repeat(17)).error).toEqual({ reason: 'too-long', length: 17, maxLength: 16 });
  });

  it('accepts its own result unchanged', () => {
    const results = inputs.map(parseSenderTag).filter(({ isValid }) => isValid);

    fc.assert(
      fc.property(results, (result) => {
        expect(parseSenderTag(result.text)).toEqual(result);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
