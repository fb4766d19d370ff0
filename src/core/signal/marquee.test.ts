import { getMarqueeOffsetPoints, getMarqueeRaster, MARQUEE_SPEEDS } from './marquee';

it('scrolls faster at each speed', () => {
  const offsets = MARQUEE_SPEEDS.map((speed) =>
    getMarqueeOffsetPoints({ speed, fontSizePoints: 100, cycleWidthPoints: 1000 }, 1000),
  );

  expect(offsets).toEqual([50, 80, 120, 180, 270]);
});

it('wraps at the cycle width', () => {
  expect(getMarqueeOffsetPoints({ speed: 1, fontSizePoints: 100, cycleWidthPoints: 200 }, 5000)).toBe(50);
});

it('does not scroll before the text is measured', () => {
  expect(getMarqueeOffsetPoints({ speed: 3, fontSizePoints: 100, cycleWidthPoints: 0 }, 5000)).toBe(0);
});

describe('getMarqueeRaster', () => {
  it('draws short capitals at full resolution when they fit the glyph limit', () => {
    expect(getMarqueeRaster('SOS', 100, 3)).toEqual({ fontSizePoints: 120, scale: 1 });
  });

  it('reserves height for accents and descenders', () => {
    expect(getMarqueeRaster('Équipe', 100, 3).fontSizePoints).toBe(82);
  });

  it('keeps 40 full-width characters within 4,096 pixels', () => {
    expect(getMarqueeRaster('助'.repeat(40), 400, 3).fontSizePoints * 3 * 40).toBeLessThanOrEqual(4096);
  });

  it('scales a reduced layout back to the full size', () => {
    const { fontSizePoints, scale } = getMarqueeRaster('A'.repeat(40), 400, 3);

    expect(fontSizePoints * scale).toBeCloseTo(480);
  });
});
