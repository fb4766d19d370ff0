import type { LocationFix } from '../core/geo/location';
import type { Reply } from '../core/incident/reply';
import type { InboxEntry } from '../core/message/message';
import type { DistressAlert, MessageAlert, UpdateAlert } from '../core/message/MessageAlert';
import { describeDetails } from './describeDetails';
import { describeDistance, type DistanceContext } from './describeDistance';
import { describeContact, describeEntryAge } from './describeEntryTime';
import { joinDetails } from './joinDetails';
import type { Translate } from './Translate';
import { translateMessageText } from './translateMessageText';

const REPLY_KEYS = {
  coming: { named: 'alerts.reply', anonymous: 'alerts.anonymousReply' },
  reported: { named: 'alerts.reportedReply', anonymous: 'alerts.anonymousReportedReply' },
} as const;

export interface AlertContext extends DistanceContext {
  fix: LocationFix | null;
}

export interface AlertText {
  title: string;
  detail: string;
}

export interface DistressDescription {
  /** The title for one distress entry, or for their count. */
  heading: string;
  text: string;
  /** The distance and direction, or the reason that there is none. */
  distance: string;
  /** The caveats of `distance`, the sender with the age, and the details. */
  detailLines: string[];
}

export function describeReply(t: Translate, { kind, senderTag }: Pick<Reply, 'kind' | 'senderTag'>): string {
  const keys = REPLY_KEYS[kind];
  return senderTag === null ? t(keys.anonymous) : t(keys.named, { name: senderTag });
}

function describeLocation(context: AlertContext, entry: InboxEntry): { text: string; caveats: string[] } {
  const { t, clock, fix } = context;
  if (entry.location && fix) return describeDistance(context, fix, entry.location);
  if (entry.location) return { text: t('inbox.hasPosition'), caveats: [] };
  const contact = describeContact(t, clock, entry);
  return { text: t('alerts.noPosition'), caveats: contact === null ? [] : [contact] };
}

export function describeDistressAlert(
  context: AlertContext,
  { entry, entryCount }: DistressAlert,
): DistressDescription {
  const { t, clock } = context;
  const { text: distance, caveats } = describeLocation(context, entry);
  const sender = joinDetails(
    entry.senderTag ?? t('common.senderTag.none'),
    describeEntryAge(t, clock, entry),
  );
  return {
    heading: entryCount === 1 ? t('alerts.distress') : t('alerts.severalMessages', { count: entryCount }),
    text: translateMessageText(t, entry.text),
    distance,
    detailLines: [...caveats, joinDetails(...describeDetails(t, entry.details)), sender].filter(Boolean),
  };
}

export function describeUpdateAlert(t: Translate, alert: UpdateAlert): AlertText {
  if (alert.type === 'reply') {
    return {
      title: describeReply(t, alert),
      detail: t(alert.isToOpenIncident ? 'alerts.keepSignalling' : 'alerts.repliedAfterSafe'),
    };
  }
  const { senderTag, sequence } = alert.entry;
  if (sequence === 0) {
    return { title: t('inbox.unconfirmedSafe'), detail: joinDetails(senderTag, t('alerts.saved')) };
  }
  return {
    title: senderTag === null ? t('alerts.anonymousSafe') : t('alerts.safe', { name: senderTag }),
    detail: t('alerts.saved'),
  };
}

/** Returns the text of the notification and of the screen-reader announcement. */
export function describeAlert(context: AlertContext, alert: MessageAlert): AlertText {
  if (alert.type !== 'distress') return describeUpdateAlert(context.t, alert);
  const { heading, text, distance, detailLines } = describeDistressAlert(context, alert);
  return { title: joinDetails(heading, text), detail: [distance, ...detailLines].join('\n') };
}
