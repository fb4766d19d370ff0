import fc from 'fast-check';
import { parsePhoneNumber } from './phoneNumber';

describe('parsePhoneNumber', () => {
  it.each([
    [' 1-1-2 ', '112'],
    ['１ー１ー９', '119'],
    ['1–1−2', '112'],
    ['١١٢', '112'],
    ['۱۱۵', '115'],
    ['000', '000'],
    ['(555) 010.0199', '5550100199'],
    ['\u202A+44 (0)20 7946 0000\u202C', '+442079460000'],
    ['(0)20 7946 0000', '02079460000'],
  ])('accepts %j as %s', (input, phoneNumber) => {
    expect(parsePhoneNumber(input)).toEqual({ isValid: true, phoneNumber });
  });

  it.each([
    [' - ', { reason: 'empty' }],
    ['11O', { reason: 'forbidden-character', character: 'O' }],
    ['*112#', { reason: 'forbidden-character', character: '*' }],
    ['112🆘', { reason: 'forbidden-character', character: '🆘' }],
    ['1+12', { reason: 'misplaced-plus' }],
    ['+1', { reason: 'too-short', minLength: 2 }],
    ['1'.repeat(16), { reason: 'too-long', length: 16, maxLength: 15 }],
  ])('refuses %j with its cause', (input, error) => {
    expect(parsePhoneNumber(input)).toEqual({ isValid: false, error });
  });

  it('returns only digits with an optional leading plus', () => {
    const inputs = fc.string({ unit: fc.constantFrom(...'0123456789１٢+＋ -()#;') });

    fc.assert(
      fc.property(
        inputs.map(parsePhoneNumber),
        (result) => !result.isValid || /^\+?\d{2,15}$/.test(result.phoneNumber),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
