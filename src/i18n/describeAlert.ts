import type { Reply } from '../core/incident/reply';
import type { MessageAlert } from '../core/message/MessageAlert';
import { joinDetails } from './joinDetails';
import type { Translate } from './Translate';
import { translateMessageText } from './translateMessageText';

const REPLY_KEYS = {
  coming: { named: 'alerts.reply', anonymous: 'alerts.anonymousReply' },
  reported: { named: 'alerts.reportedReply', anonymous: 'alerts.anonymousReportedReply' },
} as const;

export function describeReply(t: Translate, { kind, senderTag }: Pick<Reply, 'kind' | 'senderTag'>): string {
  const keys = REPLY_KEYS[kind];
  return senderTag === null ? t(keys.anonymous) : t(keys.named, { name: senderTag });
}

/** The words of the banner, the notification and the screen-reader announcement. */
export function describeAlert(t: Translate, alert: MessageAlert): { title: string; detail: string } {
  const { senderTag } = alert;
  switch (alert.type) {
    case 'help': {
      const text = translateMessageText(t, alert.text);
      return alert.messageCount === 1
        ? { title: text, detail: joinDetails(senderTag, t('alerts.saved')) }
        : {
            title: t('alerts.severalMessages', { count: alert.messageCount }),
            detail: joinDetails(text, senderTag),
          };
    }
    case 'safe':
      return {
        title: senderTag === null ? t('alerts.anonymousSafe') : t('alerts.safe', { name: senderTag }),
        detail: t('alerts.saved'),
      };
    case 'reply':
      return {
        title: describeReply(t, alert),
        detail: t(alert.isToOpenIncident ? 'alerts.keepSignalling' : 'alerts.repliedAfterSafe'),
      };
  }
}
