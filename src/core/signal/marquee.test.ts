import { getMarqueeOffsetPoints, MARQUEE_SPEEDS } from './marquee';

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
