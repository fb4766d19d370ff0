import fc from 'fast-check';
import { parseFrequencyHz, parseTempoBpm } from './numberInput';

describe('parseFrequencyHz', () => {
  it.each([
    [' 440 ', 440],
    ['４４０', 440],
    ['440Hz', 440],
    ['440.0', 440],
    ['1,000 hz', 1000],
    ['1.000', 1000],
    ['1\u202f000', 1000],
    ['1’000', 1000],
    ['2,5 kHz', 2500],
    ['1.005k', 1005],
    ['8㎑', 8000],
  ])('reads %j as %i', (input, value) => {
    expect(parseFrequencyHz(input)).toEqual({ isValid: true, value });
  });

  it.each([
    ['  ', { reason: 'empty' }],
    ['Hz', { reason: 'not-a-number' }],
    ['1e3', { reason: 'not-a-number' }],
    ['0x200', { reason: 'not-a-number' }],
    ['440 bpm', { reason: 'not-a-number' }],
    ['440.5', { reason: 'not-an-integer' }],
    ['199', { reason: 'out-of-range', min: 200, max: 8000 }],
    ['8,001', { reason: 'out-of-range', min: 200, max: 8000 }],
    ['-440', { reason: 'out-of-range', min: 200, max: 8000 }],
  ])('rejects %j', (input, error) => {
    expect(parseFrequencyHz(input)).toEqual({ isValid: false, error });
  });

  it('reads back every frequency in each number format', () => {
    const locales = fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'fr-FR', 'ja-JP-u-nu-fullwide');
    fc.assert(
      fc.property(fc.integer({ min: 200, max: 8000 }), locales, (value, locale) => {
        expect(parseFrequencyHz(value.toLocaleString(locale))).toEqual({ isValid: true, value });
      }),
      { seed: 1 },
    );
  });
});

describe('parseTempoBpm', () => {
  it.each([
    ['20', 20],
    ['　１２０ ＢＰＭ', 120],
    ['060', 60],
    ['300bpm', 300],
  ])('reads %j as %i', (input, value) => {
    expect(parseTempoBpm(input)).toEqual({ isValid: true, value });
  });

  it('accepts only integers from 20 to 300', () => {
    const inputs = fc.string({ unit: fc.constantFrom(...'0123456789.,- kbpm'), maxLength: 5 });
    fc.assert(
      fc.property(inputs, (input) => {
        const result = parseTempoBpm(input);
        return (
          !result.isValid || (Number.isInteger(result.value) && result.value >= 20 && result.value <= 300)
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
