import type { ReplyKind } from '../incident/reply';
import type { InboxEntry } from './message';

/** `entry` is the most urgent of `entryCount` distress entries that are unread. */
export interface DistressAlert {
  type: 'distress';
  entry: InboxEntry;
  entryCount: number;
}

export interface SafeAlert {
  type: 'safe';
  entry: InboxEntry;
}

/** A reply to the user's own message. */
export interface ReplyAlert {
  type: 'reply';
  kind: ReplyKind;
  senderTag: string | null;
  isToOpenIncident: boolean;
}

export type UpdateAlert = SafeAlert | ReplyAlert;

export type MessageAlert = DistressAlert | UpdateAlert;
