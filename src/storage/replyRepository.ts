import type { Reply } from '../core/incident/reply';
import type { Database } from '../ports/Database';

type ReplyRow = Omit<Reply, 'isAgeLowerBound' | 'isOwn' | 'isDelivered'> & {
  ageLowerBound: number;
  own: number;
  delivered: number;
};

/** Returns the replies in order of arrival. */
export function readReplies(database: Database, replyTo: string): Reply[] {
  return database
    .getRows<ReplyRow>('SELECT * FROM Reply WHERE replyTo = ? ORDER BY rowid', [replyTo])
    .map(({ ageLowerBound, own, delivered, ...fields }) => ({
      ...fields,
      isAgeLowerBound: ageLowerBound === 1,
      isOwn: own === 1,
      isDelivered: delivered === 1,
    }));
}

export function writeReply(database: Database, reply: Reply): void {
  database.run(
    `INSERT INTO Reply (id, replyTo, kind, senderTag, createdAtSteadyMs, own, delivered, ageLowerBound)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8) ON CONFLICT (id) DO UPDATE SET delivered = ?7`,
    [
      reply.id,
      reply.replyTo,
      reply.kind,
      reply.senderTag,
      reply.createdAtSteadyMs,
      Number(reply.isOwn),
      Number(reply.isDelivered),
      Number(reply.isAgeLowerBound),
    ],
  );
}

/** Deletes the replies from before `steadyMs` whose message this phone does not have. */
export function deleteOrphanedReplies(database: Database, steadyMs: number): void {
  database.run(
    `DELETE FROM Reply WHERE createdAtSteadyMs < ?
       AND replyTo NOT IN (SELECT id FROM InboxMessage) AND replyTo NOT IN (SELECT id FROM Incident)`,
    [steadyMs],
  );
}
