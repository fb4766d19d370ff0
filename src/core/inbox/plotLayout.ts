import { getFixQuality } from '../geo/fixQuality';
import type { Coordinates } from '../geo/location';
import type { InboxEntry } from '../message/message';
import { getOffset, type Offset } from './getOffset';

/** The radii that the plot can show. */
export const PLOT_RANGES_METERS = [
  50, 100, 200, 300, 500, 1000, 1500, 2000, 3000, 5000, 7000, 10_000, 20_000, 50_000, 100_000,
];
/** The initial range excludes the farthest 10% of the entries, so that one distant entry does not hide all others. */
const INITIAL_COVERAGE_RATIO = 0.9;

/** Greater than the number of cells across a plot. */
const CELL_KEY_STRIDE = 1000;

export interface PlotPoint extends Offset {
  entry: InboxEntry;
}

/** In points from the centre of the plot, with `y` pointing south. */
export interface PlotMark {
  entry: InboxEntry;
  x: number;
  y: number;
  accuracyRadius: number;
  /** The location is beyond the range, and the mark is on the edge in its direction. */
  isClamped: boolean;
  /** The location is old, or its age is unknown. */
  isStale: boolean;
}

/** Skips the entries without a location. */
export function projectEntries(entries: readonly InboxEntry[], origin: Coordinates): PlotPoint[] {
  const points: PlotPoint[] = [];
  for (const entry of entries) {
    if (!entry.location) continue;
    const { eastMeters, northMeters, distanceMeters } = getOffset(origin, entry.location);
    points.push({ entry, eastMeters, northMeters, distanceMeters });
  }
  return points;
}

/** Returns an index of `PLOT_RANGES_METERS`. */
export function getInitialRangeIndex(points: readonly PlotPoint[]): number {
  const distancesMeters = Float64Array.from(points, (point) => point.distanceMeters).sort();
  const coveredMeters = distancesMeters[Math.ceil(points.length * INITIAL_COVERAGE_RATIO) - 1] ?? 0;
  const index = PLOT_RANGES_METERS.findIndex((rangeMeters) => rangeMeters >= coveredMeters);
  return index === -1 ? PLOT_RANGES_METERS.length - 1 : index;
}

interface PlotScale {
  rangeMeters: number;
  /** The size of `rangeMeters` in points. */
  radius: number;
}

export function createMarks(
  points: readonly PlotPoint[],
  { rangeMeters, radius }: PlotScale,
  nowSteadyMs: number,
): PlotMark[] {
  return points.map(({ entry, eastMeters, northMeters, distanceMeters }) => {
    const pointsPerMeter = radius / Math.max(rangeMeters, distanceMeters);
    const accuracyMeters = entry.location?.accuracyMeters ?? 0;
    const measuredAtSteadyMs = entry.location?.locatedAtSteadyMs ?? -Infinity;
    return {
      entry,
      x: Math.round(eastMeters * pointsPerMeter),
      y: Math.round(-northMeters * pointsPerMeter),
      accuracyRadius: Math.round(accuracyMeters * pointsPerMeter),
      isClamped: distanceMeters > rangeMeters,
      isStale: getFixQuality({ accuracyMeters, measuredAtSteadyMs }, nowSteadyMs).isStale,
    };
  });
}

/** Returns the mark nearest to `x`, `y` within `maxDistance`. Of two equally near ones it returns the earlier. */
export function findNearestMark(
  marks: readonly PlotMark[],
  { x, y }: { x: number; y: number },
  maxDistance: number,
): PlotMark | undefined {
  let nearestMark: PlotMark | undefined;
  let nearestDistance = maxDistance;
  for (const mark of marks) {
    const distance = Math.hypot(mark.x - x, mark.y - y);
    if (distance >= nearestDistance) continue;
    nearestMark = mark;
    nearestDistance = distance;
  }
  return nearestMark;
}

/** Keeps the first mark in each square of `cellSize`, which bounds the cost of drawing any number of entries. */
export function thinMarks(marks: readonly PlotMark[], cellSize: number): PlotMark[] {
  const cellKeys = new Set<number>();
  return marks.filter(({ x, y }) => {
    const cellKey = Math.round(x / cellSize) * CELL_KEY_STRIDE + Math.round(y / cellSize);
    if (cellKeys.has(cellKey)) return false;
    cellKeys.add(cellKey);
    return true;
  });
}

interface LabelBox {
  width: number;
  height: number;
  maxCount: number;
}

/** A label is on the side of its mark that faces away from the centre. */
export function getLabelY({ y }: PlotMark, labelHeight: number): number {
  return y < 0 ? y - labelHeight : y + labelHeight;
}

/** Returns those of the first `maxCount` marks whose label, centred on `getLabelY`, covers no mark or other label. */
export function selectLabelledMarks(
  marks: readonly PlotMark[],
  { width, height, maxCount }: LabelBox,
): PlotMark[] {
  const labelledMarks: PlotMark[] = [];
  for (const mark of marks.slice(0, maxCount)) {
    const coversMark = (other: PlotMark): boolean =>
      Math.abs(other.x - mark.x) < width / 2 && Math.abs(other.y - getLabelY(mark, height)) < height;
    const coversLabel = (other: PlotMark): boolean =>
      Math.abs(other.x - mark.x) < width &&
      Math.abs(getLabelY(other, height) - getLabelY(mark, height)) < height;
    if (!mark.isClamped && !marks.some(coversMark) && !labelledMarks.some(coversLabel))
      labelledMarks.push(mark);
  }
  return labelledMarks;
}
