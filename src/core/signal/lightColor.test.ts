import fc from 'fast-check';
import { formatLightColor, parseLightColor } from './lightColor';

it.each([
  [0, 100, '#FF0000'],
  [120, 100, '#00FF00'],
  [240, 100, '#0000FF'],
  [30, 100, '#FF8000'],
  [200, 0, '#FFFFFF'],
])('formats hue %i and saturation %i as %s', (hueDegrees, saturationPercent, expected) => {
  expect(formatLightColor({ hueDegrees, saturationPercent })).toBe(expected);
});

it('finds no hue in white', () => {
  expect(parseLightColor('#FFFFFF')).toBeNull();
});

it('parses every strong colour that it formats', () => {
  const color = fc.record({
    hueDegrees: fc.integer({ min: 0, max: 359 }),
    saturationPercent: fc.integer({ min: 50, max: 100 }),
  });

  fc.assert(
    fc.property(color, (value) => {
      expect(parseLightColor(formatLightColor(value))).toEqual(value);
    }),
    { seed: 1 },
  );
});
