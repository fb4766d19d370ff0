import { getEntryReference } from '../../core/inbox/entryStatus';
import type { InboxEntry } from '../../core/message/message';
import { encodeGpx, type Waypoint } from '../../core/report/encodeGpx';
import { getReportLocation } from '../../core/report/reportEntries';
import { memoizeTranslate } from '../memoizeTranslate';
import {
  describeReportEntry,
  describeReportTitle,
  formatReportTime,
  joinReportLines,
} from './describeReportEntry';
import type { ReportContext } from './ReportContext';

const MINUTES_PER_HOUR = 60;

export interface ReportContent {
  entries: readonly InboxEntry[];
  /** The entries that the user chose to share and that the format cannot carry. */
  omittedCount: number;
}

function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const hoursAndMinutes = [Math.floor(magnitude / MINUTES_PER_HOUR), magnitude % MINUTES_PER_HOUR]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** States the current time, from which the reader can detect and correct a wrong wall clock. */
function describeHeader(context: ReportContext, { entries, omittedCount }: ReportContent): string {
  const { t, clock, utcOffsetMinutes } = context;
  const time = `${formatReportTime(context, clock.getSteadyMs())} ${formatUtcOffset(utcOffsetMinutes)}`;
  return joinReportLines([
    t('report.header', { count: entries.length }),
    omittedCount > 0 && t('report.omitted', { omittedCount }),
    t('report.createdAt', { time }),
  ]);
}

function createWaypoints(context: ReportContext, entry: InboxEntry): Waypoint[] {
  const { t, clock } = context;
  const location = getReportLocation(entry);
  if (!location) return [];
  const { lat, lon, locatedAtSteadyMs } = location;
  const isTimeKnown = locatedAtSteadyMs !== null && !clock.hasGapSince(locatedAtSteadyMs);
  // A map shows only the name, so the name must distinguish this phone's location from the sender's.
  const name = entry.location
    ? describeReportTitle(context, entry)
    : `#${getEntryReference(entry.id)} ${t('report.contactPosition')}`;
  const description = describeReportEntry(context, entry);
  const locatedAtUnixMs = isTimeKnown ? clock.convertToUnixMs(locatedAtSteadyMs) : null;
  return [{ lat, lon, name, description, locatedAtUnixMs }];
}

/** Returns plain text in the user's language, with one paragraph per entry. */
export function composeTextReport(baseContext: ReportContext, content: ReportContent): string {
  const context = { ...baseContext, t: memoizeTranslate(baseContext.t) };
  const paragraphs = content.entries.map((entry) => describeReportEntry(context, entry));
  return [describeHeader(context, content), ...paragraphs].join('\n\n');
}

export function composeGpxReport(baseContext: ReportContext, content: ReportContent): string {
  const context = { ...baseContext, t: memoizeTranslate(baseContext.t) };
  return encodeGpx({
    description: describeHeader(context, content),
    createdAtUnixMs: context.clock.convertToUnixMs(context.clock.getSteadyMs()),
    waypoints: content.entries.flatMap((entry) => createWaypoints(context, entry)),
  });
}
