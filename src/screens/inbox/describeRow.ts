import type { LocationFix } from '../../core/geo/location';
import {
  getEntryReference,
  getLastContactAtSteadyMs,
  getWaitingSinceSteadyMs,
  isEntryOpen,
  isInDirectRange,
} from '../../core/inbox/entryStatus';
import type { Reply } from '../../core/incident/reply';
import type { InboxEntry } from '../../core/message/message';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { MINUTE_MS } from '../../core/time';
import { describeDetails } from '../../i18n/describeDetails';
import { describeDistance, type DistanceContext } from '../../i18n/describeDistance';
import { describeContact, describeEntryAge } from '../../i18n/describeEntryTime';
import { joinDetails } from '../../i18n/joinDetails';
import type { Translate } from '../../i18n/Translate';
import { translateMessageText } from '../../i18n/translateMessageText';
import { describeChannel } from '../shared/message/describeEntry';

/** A last transmission this soon after the start adds nothing to the age in the row. */
const MIN_CONTACT_DELAY_MS = 10 * MINUTE_MS;

export interface RowContext extends DistanceContext {
  fix: LocationFix | null;
}

/** In reading order. A line that does not apply is ''. */
export interface RowTexts {
  title: string;
  details: string;
  distance: string;
  caveat: string;
  status: string;
  sender: string;
  route: string;
  age: string;
}

function describeReplies(t: Translate, replies: readonly Reply[]): string {
  const comingReplies = replies.filter(({ kind }) => kind === 'coming');
  const isOnlyOwn = comingReplies.every(({ isOwn }) => isOwn);
  return joinDetails(
    comingReplies.length > 0 &&
      (isOnlyOwn ? t('inbox.ownReply') : t('inbox.comingCount', { count: comingReplies.length })),
    replies.some(({ kind, isOwn }) => kind === 'reported' && !isOwn) && t('inbox.reportedByOther'),
  );
}

function describeStatus({ t, clock }: RowContext, entry: InboxEntry, replies: readonly Reply[]): string {
  if (entry.kind === 'safe') {
    if (entry.sequence === 0) return t('inbox.unconfirmedSafe');
    return entry.text === TEMPLATE_TEXTS.safe ? '' : t('inbox.safeNow');
  }
  const contactDelayMs = (getLastContactAtSteadyMs(entry) ?? -Infinity) - getWaitingSinceSteadyMs(entry);
  const isContactShown =
    !entry.location || contactDelayMs >= MIN_CONTACT_DELAY_MS || isInDirectRange(entry, clock);
  const lines = [
    entry.progress !== 'open' && t(`inbox.progress.${entry.progress}`),
    entry.unconfirmedSafeAtSteadyMs !== null && t('inbox.unconfirmedSafe'),
    describeReplies(t, replies),
    isEntryOpen(entry) && isContactShown && describeContact(t, clock, entry),
  ];
  return lines.filter(Boolean).join('\n');
}

export function describeRow(context: RowContext, entry: InboxEntry, replies: readonly Reply[]): RowTexts {
  const { t, clock, fix } = context;
  const isOpen = isEntryOpen(entry);
  const location = isOpen ? entry.location : null;
  const distance = fix && location && describeDistance(context, fix, location);
  return {
    title: translateMessageText(t, entry.text),
    details: isOpen ? joinDetails(...describeDetails(t, entry.details)) : '',
    distance: distance?.text ?? (location ? t('inbox.hasPosition') : ''),
    caveat: distance?.caveats.join('\n') ?? '',
    status: describeStatus(context, entry, replies),
    sender: joinDetails(`#${getEntryReference(entry.id)}`, entry.senderTag ?? t('common.senderTag.none')),
    route: describeChannel(t, entry),
    age: describeEntryAge(t, clock, entry),
  };
}
