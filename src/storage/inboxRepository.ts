import type { Channel, InboxEntry } from '../core/message/message';
import type { Database } from '../ports/Database';

interface InboxRow {
  id: string;
  text: string;
  channel: Channel;
  senderTag: string | null;
  hops: number;
  sequence: number;
  ts: number | null;
  sentAt: number | null;
  receivedAt: number;
  read: number;
  safe: number;
  lat: number | null;
  lon: number | null;
  accuracyMeters: number | null;
  locatedAt: number | null;
}

const COLUMNS = `id, text, channel, senderTag, hops, sequence, ts, sentAt, receivedAt, read, safe,
  lat, lon, accuracyMeters, locatedAt`;

function convertToEntry({
  read,
  safe,
  lat,
  lon,
  accuracyMeters,
  locatedAt,
  ...fields
}: InboxRow): InboxEntry {
  return {
    ...fields,
    isRead: read === 1,
    isSafe: safe === 1,
    location: lat === null || lon === null ? null : { lat, lon, accuracyMeters, locatedAt },
  };
}

/** Also returns an entry whose deletion can still be undone, so that it keeps receiving revisions. */
export function readInboxEntry(database: Database, id: string): InboxEntry | undefined {
  const [row] = database.getRows<InboxRow>(`SELECT ${COLUMNS} FROM InboxMessage WHERE id = ?`, [id]);
  return row && convertToEntry(row);
}

export function readListedInboxEntry(database: Database, id: string): InboxEntry | undefined {
  const [row] = database.getRows<InboxRow>(
    `SELECT ${COLUMNS} FROM InboxMessage WHERE id = ? AND deleted = 0`,
    [id],
  );
  return row && convertToEntry(row);
}

/** Returns entries that need help first, each group by descending arrival order. */
export function readInboxEntries(database: Database, maxCount: number, offset = 0): InboxEntry[] {
  return database
    .getRows<InboxRow>(
      `SELECT ${COLUMNS} FROM InboxMessage WHERE deleted = 0 ORDER BY safe, arrivalIndex DESC LIMIT ? OFFSET ?`,
      [maxCount, offset],
    )
    .map(convertToEntry);
}

/** Returns the index of `entry` in the order of `readInboxEntries`, or `maxIndex` if that is lower. */
export function readEntryIndex(database: Database, entry: InboxEntry, maxIndex: number): number {
  const [row] = database.getRows<{ entryCount: number }>(
    `SELECT COUNT(*) AS entryCount FROM (
       SELECT 1 FROM InboxMessage WHERE deleted = 0 AND safe < ?1
       UNION ALL
       SELECT 1 FROM InboxMessage WHERE deleted = 0 AND safe = ?1
         AND arrivalIndex > (SELECT arrivalIndex FROM InboxMessage WHERE id = ?2)
       LIMIT ?3)`,
    [Number(entry.isSafe), entry.id, maxIndex],
  );
  return row?.entryCount ?? 0;
}

export function readLatestReceivedAt(database: Database): number | null {
  const [row] = database.getRows<{ receivedAt: number }>(
    'SELECT receivedAt FROM InboxMessage NOT INDEXED WHERE deleted = 0 ORDER BY arrivalIndex DESC LIMIT 1',
  );
  return row?.receivedAt ?? null;
}

/** Stops counting at `maxCount`, so that the cost does not grow with the inbox. */
export function countUnreadEntries(database: Database, maxCount: number): number {
  const [row] = database.getRows<{ entryCount: number }>(
    'SELECT COUNT(*) AS entryCount FROM (SELECT 1 FROM InboxMessage WHERE deleted = 0 AND read = 0 LIMIT ?)',
    [maxCount],
  );
  return row?.entryCount ?? 0;
}

/** Inserts the entry, or updates it and keeps its arrival order. */
export function writeInboxEntry(database: Database, entry: InboxEntry): void {
  const values = '?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13, ?14, ?15';
  database.run(
    `INSERT INTO InboxMessage (${COLUMNS}) VALUES (${values})
     ON CONFLICT (id) DO UPDATE SET (${COLUMNS}) = (${values})`,
    [
      entry.id,
      entry.text,
      entry.channel,
      entry.senderTag,
      entry.hops,
      entry.sequence,
      entry.ts,
      entry.sentAt,
      entry.receivedAt,
      Number(entry.isRead),
      Number(entry.isSafe),
      entry.location?.lat ?? null,
      entry.location?.lon ?? null,
      entry.location?.accuracyMeters ?? null,
      entry.location?.locatedAt ?? null,
    ],
  );
}

export function markEntryRead(database: Database, id: string): void {
  database.run('UPDATE InboxMessage SET read = 1 WHERE id = ?', [id]);
}

export function setEntryDeleted(database: Database, id: string, isDeleted: boolean): void {
  database.run('UPDATE InboxMessage SET deleted = ? WHERE id = ?', [Number(isDeleted), id]);
}

export function purgeDeletedEntries(database: Database): void {
  database.run('DELETE FROM InboxMessage WHERE deleted = 1');
}
