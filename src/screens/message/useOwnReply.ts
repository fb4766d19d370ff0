import { getReplyStatus, type ReplyKind, type ReplyStatus } from '../../core/incident/reply';
import { useTheme } from '../../ui/theme';
import { useTranslation } from '../../ui/useTranslation';
import { useReplies } from '../shared/message/useReplies';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';

export const OWN_REPLY_KEYS = { coming: 'inbox.ownReply', reported: 'inbox.ownReport' } as const;

interface OwnReply {
  /** Undefined until the user has sent a reply of this kind. */
  status: ReplyStatus | undefined;
  sendReply: () => void;
}

export function useOwnReply(messageId: string, kind: ReplyKind): OwnReply {
  const { t } = useTranslation();
  const { announceText, playHaptic } = useTheme();
  const { replies, steadyClock } = useServices();
  const ownReply = useReplies(messageId)
    .filter((reply) => reply.isOwn && reply.kind === kind)
    .at(-1);
  const status = useClockValue(() => ownReply && getReplyStatus(ownReply, steadyClock.getSteadyMs()));

  function sendReply(): void {
    replies.sendReply(messageId, kind);
    playHaptic('success');
    announceText(t(OWN_REPLY_KEYS[kind]));
  }

  return { status, sendReply };
}
