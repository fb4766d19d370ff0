import { formatDecimalDegrees } from '../core/geo/coordinateFormats';
import type { IncidentContent, IncidentLocation } from '../core/incident/revision';
import type { AgeClock } from '../core/steadyTime';
import type { Formatter } from './createFormatter';
import { describeBattery, describeDetails } from './describeDetails';
import { describeAge } from './describeEntryTime';
import type { Translate } from './Translate';
import { translateMessageText } from './translateMessageText';

const COORDINATE_DECIMAL_COUNT = 5;

interface Context {
  t: Translate;
  formatter: Formatter;
  clock: AgeClock;
  nowUnixMs: number;
}

/** One character outside the GSM alphabet cuts each SMS segment from 153 characters to 67. */
function replaceTypographicCharacters(text: string): string {
  return text
    .replaceAll('–', '-')
    .replaceAll('’', "'")
    .replaceAll('±', '+/-')
    .replace(/[\u00A0\u202F]/g, ' ');
}

function describeLocation(location: IncidentLocation, { t, formatter, clock, nowUnixMs }: Context): string[] {
  const { lat, lon, accuracyMeters, locatedAtSteadyMs } = location;
  const age = describeAge(t, clock, locatedAtSteadyMs);
  const locatedAtUnixMs = nowUnixMs - (clock.getSteadyMs() - locatedAtSteadyMs);
  const accuracy =
    accuracyMeters === null ? t('common.position.unknownAccuracy') : formatter.formatAccuracy(accuracyMeters);
  return [
    `${formatDecimalDegrees(location).text} (${accuracy})`,
    // The age is stated too, because the wall clock may be wrong after the battery was depleted.
    clock.hasGapSince(locatedAtSteadyMs) ? age : `${formatter.formatDateTime(locatedAtUnixMs)} (${age})`,
    `https://maps.google.com/?q=${lat.toFixed(COORDINATE_DECIMAL_COUNT)},${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`,
  ];
}

/** Returns the body of an SMS in the user's language, the most urgent line first. */
export function composeDistressSms(content: IncidentContent, context: Context): string {
  const { t, formatter, nowUnixMs } = context;
  const { senderTag, text, details, location, batteryPercent } = content;
  const lines = [
    [senderTag, translateMessageText(t, text)].filter(Boolean).join(': '),
    describeDetails(t, details).join(', '),
    ...(location
      ? describeLocation(location, context)
      : [t('sms.noPosition'), formatter.formatDateTime(nowUnixMs)]),
    batteryPercent !== null && describeBattery(t, batteryPercent),
  ];
  return replaceTypographicCharacters(lines.filter(Boolean).join('\n'));
}
