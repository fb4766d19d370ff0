import type { Channel } from '../core/message/message';
import type { Database } from '../ports/Database';

export type SentMessageStatus = 'sending' | 'sent' | 'stopped';

/** The latest transmission of one of the user's incidents. Forwarded messages are not recorded. */
interface SentMessage {
  id: string;
  text: string;
  channel: Channel;
  sentAt: number;
  status: SentMessageStatus;
}

export function writeSentMessage(database: Database, message: SentMessage): void {
  database.run('REPLACE INTO SentMessage (id, text, channel, sentAt, status) VALUES (?, ?, ?, ?, ?)', [
    message.id,
    message.text,
    message.channel,
    message.sentAt,
    message.status,
  ]);
}

/** Call it at launch. */
export function stopInterruptedSentMessages(database: Database): void {
  database.run(`UPDATE SentMessage SET status = 'stopped' WHERE status = 'sending'`);
}
