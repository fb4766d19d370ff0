import fc from 'fast-check';
import { composeAcousticText, MAX_ACOUSTIC_TEXT_LENGTH, parseAcousticText } from './acousticText';

const COORDINATES = { lat: 46.56037, lon: 7.83851 };

describe('composeAcousticText', () => {
  it('converts typographic punctuation and spaces', () => {
    expect(composeAcousticText(' I’m “ok”\u00A0— cold… ', null).text).toBe('I\'m "ok" - cold...');
  });

  it('sends the SOS template with a hyphen', () => {
    expect(composeAcousticText('SOS – need help', null)).toEqual({
      isValid: true,
      text: 'SOS - need help',
      hasLocation: false,
    });
  });

  it('shortens the SOS template before a location', () => {
    expect(composeAcousticText('SOS – need help', COORDINATES)).toEqual({
      isValid: true,
      text: 'SOS @46.56037,7.83851',
      hasLocation: true,
    });
  });

  it('fits the longest location after the longest template', () => {
    expect(composeAcousticText('Injured', { lat: -89.5, lon: -179.5 }).text).toBe(
      'Injured @-89.50000,-179.50000',
    );
  });

  it('omits a location that does not fit', () => {
    expect(composeAcousticText('HELP AT CAMP 22', COORDINATES)).toEqual({
      isValid: true,
      text: 'HELP AT CAMP 22',
      hasLocation: false,
    });
  });

  it('omits a location that is out of range', () => {
    expect(composeAcousticText('SOS – need help', { lat: 91, lon: 0 })).toEqual({
      isValid: true,
      text: 'SOS - need help',
      hasLocation: false,
    });
  });

  it.each([
    ['Hütte', 'ü'],
    ['Hu\u0308tte', 'ü'],
    ['help 🆘', '🆘'],
  ])('names the unsupported character in %s', (input, character) => {
    expect(composeAcousticText(input, null).error).toEqual({ reason: 'forbidden-character', character });
  });

  it('reports the length of a text that is too long', () => {
    expect(composeAcousticText('x'.repeat(33), null).error).toEqual({
      reason: 'too-long',
      length: 33,
      maxLength: 32,
    });
  });

  it('refuses blank text', () => {
    expect(composeAcousticText(' \n', COORDINATES).error).toEqual({ reason: 'empty' });
  });

  it('accepts only what a frame can carry', () => {
    const inputs = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.string({ maxLength: 40, size: 'max' }),
    );
    const property = fc.property(inputs, (input) => {
      const { isValid, text } = composeAcousticText(input, COORDINATES);
      return !isValid || (/^[ -~]+$/.test(text) && text.length <= MAX_ACOUSTIC_TEXT_LENGTH);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('parseAcousticText', () => {
  it.each([
    ['SOS - need help', 'SOS – need help', null],
    ['SOS @46.56037,7.83851', 'SOS – need help', COORDINATES],
    ['Injured @46.56037,7.83851', 'Injured', COORDINATES],
    ['SOS', 'SOS', null],
  ])('parses %s', (receivedText, text, coordinates) => {
    expect(parseAcousticText(receivedText)).toEqual({ text, coordinates });
  });
});
