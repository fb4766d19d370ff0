import fc from 'fast-check';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { getBearingDegrees, getDistanceMeters, getRotationDegrees } from '../geo/direction';
import { createEntry } from '../message/mergeMessage';
import { getOffset } from './getOffset';
import {
  createMarks,
  findNearestMark,
  getInitialRangeIndex,
  PLOT_RANGES_METERS,
  projectEntries,
  selectLabelledMarks,
  thinMarks,
} from './plotLayout';

const DEGREES_PER_METER = 1 / 111_319.5;
const NOW_STEADY_MS = 1_000_000;

function createPoints(...offsets) {
  const entries = offsets.map(({ east = 0, north = 0, ...fields }, index) => {
    const coordinates = { lat: north * DEGREES_PER_METER, lon: east * DEGREES_PER_METER };
    const location = { ...coordinates, accuracyMeters: 100, locatedAtSteadyMs: NOW_STEADY_MS, ...fields };
    return createEntry(createIncomingMessage({ id: `id-${index}`, location }), NOW_STEADY_MS);
  });
  return projectEntries(entries, { lat: 0, lon: 0 });
}

const getMarks = (...offsets) =>
  createMarks(createPoints(...offsets), { rangeMeters: 1000, radius: 100 }, NOW_STEADY_MS);

it('projects to the distance and bearing of geolib, also across the antimeridian', () => {
  const coordinates = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -179, max: 180 }),
  });

  fc.assert(
    fc.property(coordinates, coordinates, (origin, point) => {
      const expectedMeters = getDistanceMeters(origin, point);
      fc.pre(expectedMeters > 0 && expectedMeters < 19_000_000);

      const { eastMeters, northMeters, distanceMeters } = getOffset(origin, point);

      const bearingDegrees = (Math.atan2(eastMeters, northMeters) * 180) / Math.PI;
      expect(Math.abs(distanceMeters - expectedMeters)).toBeLessThan(1);
      expect(getRotationDegrees(bearingDegrees, getBearingDegrees(origin, point))).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

it('draws north up, with the accuracy to scale', () => {
  expect(getMarks({ east: 300, north: 400 })).toMatchObject([
    { x: 30, y: -40, accuracyRadius: 10, isClamped: false, isStale: false },
  ]);
});

it('clamps a mark beyond the range to the edge', () => {
  expect(getMarks({ east: -3000, north: -4000 })).toMatchObject([{ x: -60, y: 80, isClamped: true }]);
});

it.each([NOW_STEADY_MS - 600_000, null])(
  'marks a location with the time %j as stale',
  (locatedAtSteadyMs) => {
    expect(getMarks({ locatedAtSteadyMs })[0].isStale).toBe(true);
  },
);

it.each([
  [1, 100_000],
  [9, 500],
])('starts with %i near entries and one far one at a range of %i m', (nearCount, expectedMeters) => {
  const points = createPoints(...Array(nearCount).fill({ north: 400 }), { north: 900_000 });

  expect(PLOT_RANGES_METERS[getInitialRangeIndex(points)]).toBe(expectedMeters);
});

it.each([
  [14, 'id-0'],
  [16, 'id-1'],
  [60, undefined],
])('finds for a tap at x = %i the mark %s', (x, expectedId) => {
  expect(findNearestMark(getMarks({ east: 100 }, { east: 200 }), { x, y: 0 }, 24)?.entry.id).toBe(expectedId);
});

it('omits a label that would overlap an earlier one', () => {
  const marks = getMarks({ east: 100 }, { east: 200 }, { east: -800 });

  const labelledMarks = selectLabelledMarks(marks, { width: 56, height: 14, maxCount: 40 });

  expect(labelledMarks.map(({ entry }) => entry.id)).toEqual(['id-0', 'id-2']);
});

it('keeps the first of two marks in one cell', () => {
  const marks = getMarks({ east: 100 }, { east: 120 }, { north: 100 });

  expect(thinMarks(marks, 10).map(({ entry }) => entry.id)).toEqual(['id-0', 'id-2']);
});
