import { getRelativePosition } from './relativePosition';

const ORIGIN = { lat: 46.55832, lon: 7.83521, accuracyMeters: 8 };

it('returns the distance and the compass point', () => {
  const position = getRelativePosition(ORIGIN, { lat: 46.56037, lon: 7.83851, accuracyMeters: 12 });

  expect(position).toMatchObject({ distanceMeters: 340, compassPoint: 'north-east', isVeryClose: false });
});

it('is very close within the error of the two positions', () => {
  const position = getRelativePosition(ORIGIN, { ...ORIGIN, lat: 46.55842, accuracyMeters: 12 });

  expect(position).toMatchObject({ distanceMeters: 11, isVeryClose: true });
});

it('is not very close merely because a position is inaccurate', () => {
  const position = getRelativePosition(ORIGIN, { ...ORIGIN, lat: 46.56, accuracyMeters: 2000 });

  expect(position.isVeryClose).toBe(false);
});
