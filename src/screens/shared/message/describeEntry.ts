import type { InboxEntry } from '../../../core/message/message';
import { joinDetails } from '../../../i18n/joinDetails';
import type { Translate } from '../../../i18n/Translate';

/** Returns "Mesh · 2 hops", or the channel alone where nothing relays. */
export function describeChannel(t: Translate, { channel, hops }: InboxEntry): string {
  const hopCount = hops === 0 ? t('inbox.direct') : t('inbox.hopCount', { count: hops });
  return joinDetails(t(`common.channels.${channel}`), channel === 'mesh' && hopCount);
}
