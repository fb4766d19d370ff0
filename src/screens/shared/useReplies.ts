import { useStore } from 'zustand';
import type { Reply } from '../../services/mesh/createReplyService';
import { useServices } from './useServices';

/** Returns the replies to a message in order of arrival, and renders again when one arrives. */
export function useReplies(messageId: string): Reply[] {
  const { replies } = useServices();
  useStore(replies.store);
  return replies.getReplies(messageId);
}
