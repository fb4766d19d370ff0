import { INCIDENT_LIFETIME_MS } from './revisionRule';

/** `coming`: the author is travelling to the sender. `reported`: the author has notified emergency services. */
export type ReplyKind = 'coming' | 'reported';

export interface Reply {
  id: string;
  /** The id of the incident. */
  replyTo: string;
  kind: ReplyKind;
  senderTag: string | null;
  /** When its author sent it, which can be hours before it arrived. */
  createdAtSteadyMs: number;
  /** A phone that stored it was off for an unknown time, so it was sent before `createdAtSteadyMs`. */
  isAgeLowerBound: boolean;
  isOwn: boolean;
  /** A peer acknowledged the user's own reply. */
  isDelivered: boolean;
}

/** `expired`: no peer acknowledged it within its packet's lifetime. */
export type ReplyStatus = 'waiting' | 'delivered' | 'expired';

/** Applies to the user's own replies. */
export function getReplyStatus({ isDelivered, createdAtSteadyMs }: Reply, nowSteadyMs: number): ReplyStatus {
  if (isDelivered) return 'delivered';
  return nowSteadyMs - createdAtSteadyMs < INCIDENT_LIFETIME_MS ? 'waiting' : 'expired';
}
