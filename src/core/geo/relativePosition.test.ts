import { getRelativePosition } from './relativePosition';

const ORIGIN = { lat: 46.55832, lon: 7.83521, accuracyMeters: 8 };

it('returns the distance and the compass point', () => {
  const position = getRelativePosition(ORIGIN, { lat: 46.56037, lon: 7.83851, accuracyMeters: 12 });

  expect(position).toMatchObject({ distanceMeters: 340, compassPoint: 'north-east', isVeryClose: false });
});

it('sets isVeryClose within the combined error of the two locations', () => {
  const position = getRelativePosition(ORIGIN, { ...ORIGIN, lat: 46.55842, accuracyMeters: 12 });

  expect(position).toMatchObject({ distanceMeters: 11, isVeryClose: true });
});

it('does not set isVeryClose beyond 30 m for an inaccurate location', () => {
  const position = getRelativePosition(ORIGIN, { ...ORIGIN, lat: 46.56, accuracyMeters: 2000 });

  expect(position.isVeryClose).toBe(false);
});
