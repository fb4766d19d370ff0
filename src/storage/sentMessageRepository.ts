import type { Channel } from '../core/message/message';
import type { Database } from '../ports/Database';

export type SentMessageStatus = 'sending' | 'sent' | 'stopped';

/** A message that this user wrote. Forwarded messages are not recorded. */
export interface SentMessage {
  id: string;
  text: string;
  channel: Channel;
  sentAt: number;
  status: SentMessageStatus;
}

export function readSentMessage(database: Database, id: string): SentMessage | undefined {
  return database.getRows<SentMessage>('SELECT * FROM SentMessage WHERE id = ?', [id])[0];
}

export function readLatestSentMessage(database: Database): SentMessage | undefined {
  return database.getRows<SentMessage>('SELECT * FROM SentMessage ORDER BY rowid DESC LIMIT 1')[0];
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

export function updateSentMessageStatus(database: Database, id: string, status: SentMessageStatus): void {
  database.run('UPDATE SentMessage SET status = ? WHERE id = ?', [status, id]);
}

/** Call it at launch. */
export function stopInterruptedSentMessages(database: Database): void {
  database.run(`UPDATE SentMessage SET status = 'stopped' WHERE status = 'sending'`);
}
