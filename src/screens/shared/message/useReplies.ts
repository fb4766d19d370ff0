import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { Reply } from '../../../core/incident/reply';
import { useServices } from '../useServices';

const NO_REPLIES: readonly Reply[] = [];

/** Returns the replies to a message in order of arrival, and renders again when they change. */
export function useReplies(messageId: string | undefined): readonly Reply[] {
  const { replies } = useServices();
  useLayoutEffect(() => {
    if (messageId !== undefined) replies.loadReplies(messageId);
  }, [messageId, replies]);
  return useStore(replies.store, ({ repliesByMessageId }) =>
    messageId === undefined ? NO_REPLIES : (repliesByMessageId.get(messageId) ?? NO_REPLIES),
  );
}
