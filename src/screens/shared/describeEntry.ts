import type { RelativePosition } from '../../core/geo/relativePosition';
import type { InboxEntry } from '../../core/message/message';
import type { Formatter } from '../../i18n/createFormatter';
import { formatAge } from '../../i18n/formatTime';
import { joinDetails } from '../../i18n/joinDetails';
import type { Translate } from '../../i18n/Translate';

/** Returns "Mesh · 2 hops", or the channel alone where nothing relays. */
export function describeChannel(t: Translate, { channel, hops }: InboxEntry): string {
  const hopCount = hops === 0 ? t('inbox.direct') : t('inbox.hopCount', { count: hops });
  return joinDetails(t(`common.channels.${channel}`), channel === 'mesh' && hopCount);
}

/** Counts from `sentAt` where the channel carries it, because a relay may have held the message for hours. */
export function describeEntryAge(
  t: Translate,
  { sentAtSteadyMs, receivedAtSteadyMs }: InboxEntry,
  nowSteadyMs: number,
): string {
  return formatAge(t, nowSteadyMs - (sentAtSteadyMs ?? receivedAtSteadyMs));
}

/** Returns "340 m north-east" or "Very close". */
export function describeRelativePosition(
  t: Translate,
  formatter: Formatter,
  position: RelativePosition,
): string {
  if (position.isVeryClose) return t('location.veryClose');
  return t('inbox.distanceAndDirection', {
    distance: formatter.formatDistance(position.distanceMeters),
    direction: t(`location.compassPoints.${position.compassPoint}`),
  });
}
