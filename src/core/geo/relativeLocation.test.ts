import { getRelativeLocation } from './relativeLocation';

const ORIGIN = { lat: 46.55832, lon: 7.83521, accuracyMeters: 8 };

it('returns the distance and the compass point', () => {
  const relativeLocation = getRelativeLocation(ORIGIN, { lat: 46.56037, lon: 7.83851, accuracyMeters: 12 });

  expect(relativeLocation).toMatchObject({
    distanceMeters: 340,
    compassPoint: 'north-east',
    isWithinError: false,
  });
});

it('sets isWithinError within the combined error of the two locations', () => {
  const relativeLocation = getRelativeLocation(ORIGIN, { ...ORIGIN, lat: 46.55842, accuracyMeters: 12 });

  expect(relativeLocation).toMatchObject({ distanceMeters: 11, isWithinError: true });
});

it('does not set isWithinError beyond 30 m for an inaccurate location', () => {
  const relativeLocation = getRelativeLocation(ORIGIN, { ...ORIGIN, lat: 46.56, accuracyMeters: 2000 });

  expect(relativeLocation.isWithinError).toBe(false);
});
