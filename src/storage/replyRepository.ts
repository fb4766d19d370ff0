import type { Database } from '../ports/Database';

/** An "I'm coming" answer to the message with the id `replyTo`. */
export interface Reply {
  id: string;
  replyTo: string;
  senderTag: string | null;
  receivedAt: number;
  isOwn: boolean;
}

/** Returns the replies in order of arrival. */
export function readReplies(database: Database, replyTo: string): Reply[] {
  return database
    .getRows<Omit<Reply, 'isOwn'> & { own: number }>('SELECT * FROM Reply WHERE replyTo = ? ORDER BY rowid', [
      replyTo,
    ])
    .map(({ own, ...fields }) => ({ ...fields, isOwn: own === 1 }));
}

export function hasReply(database: Database, id: string): boolean {
  return database.getRows('SELECT 1 FROM Reply WHERE id = ?', [id]).length > 0;
}

export function insertReply(database: Database, reply: Reply): void {
  database.run('INSERT INTO Reply (id, replyTo, senderTag, receivedAt, own) VALUES (?, ?, ?, ?, ?)', [
    reply.id,
    reply.replyTo,
    reply.senderTag,
    reply.receivedAt,
    Number(reply.isOwn),
  ]);
}

/** Deletes the replies from before `timeMs` whose message this phone does not have. */
export function deleteOrphanedReplies(database: Database, timeMs: number): void {
  database.run(
    `DELETE FROM Reply WHERE receivedAt < ?
       AND replyTo NOT IN (SELECT id FROM InboxMessage) AND replyTo NOT IN (SELECT id FROM SentMessage)`,
    [timeMs],
  );
}
