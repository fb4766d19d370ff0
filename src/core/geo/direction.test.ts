import {
  formatBearing,
  getBearingDegrees,
  getCompassPoint,
  getDistanceMeters,
  getRotationDegrees,
} from './direction';

const RECEIVER = { lat: 46.55832, lon: 7.83521 };
const SENDER = { lat: 46.56037, lon: 7.83851 };
const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.9995 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.9995 };

describe('getDistanceMeters', () => {
  it.each([
    [RECEIVER, SENDER, 340],
    [RECEIVER, RECEIVER, 0],
    [WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 111],
  ])('measures %j to %j as %d m', (origin, destination, meters) => {
    expect(getDistanceMeters(origin, destination)).toBe(meters);
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [RECEIVER, SENDER, 48],
    [SENDER, RECEIVER, 228],
    [WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 90],
  ])('points from %j to %j at %d°', (origin, destination, degrees) => {
    expect(getBearingDegrees(origin, destination)).toBeCloseTo(degrees, 0);
  });
});

it.each([
  [22, 'north'],
  [23, 'north-east'],
  [180, 'south'],
  [338, 'north'],
  [-90, 'west'],
])('getCompassPoint names %d° %s', (degrees, point) => {
  expect(getCompassPoint(degrees)).toBe(point);
});

it.each([
  [47.9, '048°'],
  [359.6, '000°'],
])('formatBearing formats %d as %s', (degrees, text) => {
  expect(formatBearing(degrees)).toBe(text);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [730, 0, -10],
])('getRotationDegrees turns from %d° to %d° by %d°', (fromDegrees, toDegrees, rotationDegrees) => {
  expect(getRotationDegrees(fromDegrees, toDegrees)).toBe(rotationDegrees);
});
