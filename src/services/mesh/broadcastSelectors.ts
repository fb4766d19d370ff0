import { isSafeText } from '../../core/message/templates';
import type { ActiveBroadcast, BroadcastState } from './BroadcastService';

/** Returns the user's own running broadcast, as opposed to a forwarded one. */
export function getOwnBroadcast({ activeBroadcast }: BroadcastState): ActiveBroadcast | null {
  return activeBroadcast?.isForwarded ? null : activeBroadcast;
}

export function isSendingSafe(state: BroadcastState): boolean {
  return isSafeText(getOwnBroadcast(state)?.text ?? '');
}

/** Returns the user's own running call for help. */
export function getDistressBroadcast(state: BroadcastState): ActiveBroadcast | null {
  return isSendingSafe(state) ? null : getOwnBroadcast(state);
}
