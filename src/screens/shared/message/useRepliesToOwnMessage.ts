import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Reply } from '../../../core/incident/reply';
import { useServices } from '../useServices';
import { useReplies } from './useReplies';

/** Returns the replies in order of arrival. The caller shows them, so it dismisses their redundant alert. */
export function useRepliesToOwnMessage(messageId: string | undefined): readonly Reply[] {
  const { alerts } = useServices();
  const isFocused = useIsFocused();
  const hasReplyAlert = useStore(alerts.store, (state) => state.alert?.type === 'reply');
  const messageReplies = useReplies(messageId);
  const isAlertRedundant = isFocused && hasReplyAlert && messageReplies.length > 0;

  useEffect(() => {
    if (isAlertRedundant) alerts.dismissAlert();
  }, [alerts, isAlertRedundant]);

  return messageReplies;
}
