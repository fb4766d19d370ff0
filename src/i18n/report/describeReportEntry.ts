import { formatDecimalDegrees } from '../../core/geo/coordinateFormats';
import { getEntryReference, getLastContactAtSteadyMs } from '../../core/inbox/entryStatus';
import type { InboxEntry, MessageLocation } from '../../core/message/message';
import { sanitizeText } from '../../core/message/text';
import { MINUTE_MS } from '../../core/time';
import { describeBattery, describeDetails } from '../describeDetails';
import { describeConfirmation } from '../describeDistance';
import { translateMessageText } from '../translateMessageText';
import type { ReportContext } from './ReportContext';

const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const DOUBLE_QUOTES = /["“”„‟＂]/g;
const DATE_AND_MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Keeps a sender's text on one line and inside its quotes, so that it cannot imitate a field of the report. */
function quoteSenderText(text: string): string {
  return `"${sanitizeText(text).replace(BIDI_CONTROLS, '').replace(DOUBLE_QUOTES, "'")}"`;
}

/** Joins the lines that apply. It removes the isolates that `t` adds, which some terminals display as boxes. */
export function joinReportLines(lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join('\n').replace(BIDI_CONTROLS, '');
}

/** Returns `2027-01-10 11:43` in every locale, so that day and month cannot be confused. */
export function formatReportTime({ t, clock, utcOffsetMinutes }: ReportContext, steadyMs: number): string {
  const localDate = new Date(clock.convertToUnixMs(steadyMs) + utcOffsetMinutes * MINUTE_MS);
  const time = localDate.toISOString().slice(0, DATE_AND_MINUTE_LENGTH).replace('T', ' ');
  return clock.hasGapSince(steadyMs) ? `${time} ${t('report.orEarlier')}` : time;
}

function describeLocation(context: ReportContext, location: MessageLocation): string {
  const { t } = context;
  const { accuracyMeters, locatedAtSteadyMs } = location;
  const accuracy =
    accuracyMeters === null ? t('inbox.distance.accuracyUnknown') : `+/-${Math.ceil(accuracyMeters)} m`;
  const time =
    locatedAtSteadyMs === null ? t('inbox.age.unknown') : formatReportTime(context, locatedAtSteadyMs);
  const qualifiers = [accuracy, time, describeConfirmation(t, location)].filter(Boolean);
  return `${formatDecimalDegrees(location).text} (${qualifiers.join(', ')})`;
}

function getLocationLines(context: ReportContext, { location, directContact }: InboxEntry): string[] {
  const { t } = context;
  if (location) return [`${t('message.position')}: ${describeLocation(context, location)}`];
  if (!directContact?.receiverLocation) return [t('sms.noPosition')];
  return [
    t('sms.noPosition'),
    `${t('report.contactPosition')}: ${describeLocation(context, directContact.receiverLocation)}`,
  ];
}

function getTimeLines(context: ReportContext, entry: InboxEntry): string[] {
  const { t } = context;
  const { startedAtSteadyMs, receivedAtSteadyMs } = entry;
  const lastContactAtSteadyMs = getLastContactAtSteadyMs(entry);
  const firstLine =
    startedAtSteadyMs === null
      ? `${t('report.received')}: ${formatReportTime(context, receivedAtSteadyMs)}`
      : `${t('inbox.rows.started')}: ${formatReportTime(context, startedAtSteadyMs)}`;
  if (lastContactAtSteadyMs === null) return [firstLine];
  return [firstLine, `${t('inbox.rows.lastHeard')}: ${formatReportTime(context, lastContactAtSteadyMs)}`];
}

/** Returns the reference and the quoted text. */
export function describeReportTitle({ t }: ReportContext, { id, text }: InboxEntry): string {
  return `#${getEntryReference(id)} ${quoteSenderText(translateMessageText(t, text))}`;
}

/** Returns one paragraph. No line starts with a sender's text, and no field follows it on its line. */
export function describeReportEntry(context: ReportContext, entry: InboxEntry): string {
  const { t } = context;
  const { senderTag, details, batteryPercent, sequence, unconfirmedSafeAtSteadyMs, progress } = entry;
  return joinReportLines([
    describeReportTitle(context, entry),
    describeDetails(t, details).join(', '),
    senderTag !== null && `${t('report.name')}: ${quoteSenderText(senderTag)}`,
    ...getLocationLines(context, entry),
    ...getTimeLines(context, entry),
    batteryPercent !== null && describeBattery(t, batteryPercent),
    sequence === 0 && t('report.unsigned'),
    unconfirmedSafeAtSteadyMs !== null && t('report.unconfirmedSafe'),
    progress === 'reported' && t('report.reportedBefore'),
  ]);
}
