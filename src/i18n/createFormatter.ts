import { convertToDistanceUnit, convertToSmallUnit, type Length } from '../core/geo/length';
import type { Translate } from './Translate';

/** Formats in the user's locale and units. Coordinates never pass through it: they keep their decimal point. */
export interface Formatter {
  formatNumber: (value: number) => string;
  /** Such as `340 m` or `1.2 km`. */
  formatDistance: (meters: number) => string;
  /** Whole metres or feet, for an altitude. */
  formatShortLength: (meters: number) => string;
  /** Such as `±8 m`. */
  formatAccuracy: (meters: number) => string;
  formatDateTime: (unixMs: number) => string;
}

/** Coordinates, phone numbers and counts have these digits in every language. */
const LATIN_DIGITS = { numberingSystem: 'latn' };

export function createFormatter(t: Translate, locale: string, isMetric: boolean): Formatter {
  // Each Intl object is created on first use, because construction is slow on Android.
  let numberFormat: Intl.NumberFormat | undefined;
  let dateTimeFormat: Intl.DateTimeFormat | undefined;

  function formatNumber(value: number): string {
    numberFormat ??= new Intl.NumberFormat(locale, LATIN_DIGITS);
    return numberFormat.format(value);
  }

  function formatLength({ value, unit }: Length): string {
    return t(`common.length.${unit}`, { value: formatNumber(value) });
  }

  return {
    formatNumber,
    formatDistance: (meters) => formatLength(convertToDistanceUnit(meters, isMetric)),
    formatShortLength: (meters) => formatLength(convertToSmallUnit(meters, isMetric)),
    formatAccuracy: (meters) => `±${formatLength(convertToSmallUnit(meters, isMetric))}`,
    formatDateTime: (unixMs) => {
      dateTimeFormat ??= new Intl.DateTimeFormat(locale, {
        ...LATIN_DIGITS,
        day: 'numeric',
        month: 'short',
        hour: 'numeric',
        minute: '2-digit',
      });
      return dateTimeFormat.format(unixMs);
    },
  };
}
