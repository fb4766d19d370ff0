import type { ReplyKind } from '../incident/reply';

/** What the user is told when something arrives. */
export type MessageAlert =
  /** The latest of `messageCount` calls for help. */
  | { type: 'help'; entryId: string; text: string; senderTag: string | null; messageCount: number }
  | { type: 'safe'; entryId: string; senderTag: string | null }
  /** A reply to the user's own message. */
  | { type: 'reply'; kind: ReplyKind; senderTag: string | null; isToOpenIncident: boolean };
