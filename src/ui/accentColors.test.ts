import { ACCENT_COLORS } from './accentColors';

/** The contrast ratio of WCAG 2. */
function getContrastWithBlack(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05) / 0.05;
}

it.each(ACCENT_COLORS)('gives $id a contrast of at least 7:1 with black', ({ hex }) => {
  expect(getContrastWithBlack(hex)).toBeGreaterThanOrEqual(7);
});
