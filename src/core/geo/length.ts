const METERS_PER_UNIT = { meter: 1, kilometer: 1000, foot: 0.3048, mile: 1609.344 };
const MAX_SMALL_UNIT_VALUE = 999;
const MAX_FRACTIONAL_VALUE = 10;

/** A rounded length. The screen formats `value` in the reader's locale. */
export interface Length {
  value: number;
  unit: keyof typeof METERS_PER_UNIT;
}

/** Returns whole metres or feet, for an altitude or an accuracy. */
export function convertToSmallUnit(meters: number, isMetric: boolean): Length {
  const unit = isMetric ? 'meter' : 'foot';
  const value = Math.round(meters / METERS_PER_UNIT[unit]);
  // `Math.round(-0.2)` is -0, which `Intl.NumberFormat` prints with a sign.
  return { value: value === 0 ? 0 : value, unit };
}

/** Returns a distance as 340 m, 1.2 km or 25 km, or likewise in feet and miles. */
export function convertToDistanceUnit(meters: number, isMetric: boolean): Length {
  const smallLength = convertToSmallUnit(meters, isMetric);
  if (smallLength.value <= MAX_SMALL_UNIT_VALUE) return smallLength;

  const unit = isMetric ? 'kilometer' : 'mile';
  const value = meters / METERS_PER_UNIT[unit];
  return { value: Number(value.toFixed(value < MAX_FRACTIONAL_VALUE ? 1 : 0)), unit };
}
