import { decodeDetails, encodeDetails } from '../core/message/details';
import { isIdPrefix } from '../core/message/idPrefix';
import type {
  Channel,
  DirectContact,
  EntryProgress,
  InboxEntry,
  MessageLocation,
} from '../core/message/message';
import type { Database } from '../ports/Database';

interface InboxRow {
  id: string;
  safe: number;
  text: string;
  details: number;
  batteryPercent: number | null;
  channel: Channel;
  senderTag: string | null;
  hops: number;
  sequence: number;
  ts: number | null;
  startedAtSteadyMs: number | null;
  sentAtSteadyMs: number | null;
  ageLowerBound: number;
  /** On the steady clock. */
  receivedAt: number;
  read: number;
  progress: EntryProgress;
  unconfirmedSafeAtSteadyMs: number | null;
  directContactJson: string | null;
  lat: number | null;
  lon: number | null;
  accuracyMeters: number | null;
  locatedAtSteadyMs: number | null;
  locationUnconfirmed: number;
}

export interface InboxPage {
  /** Newest first. */
  entries: InboxEntry[];
  /** The `beforeIndex` of the next page, or null after the last one. */
  nextIndex: number | null;
}

function convertToLocation(row: InboxRow): MessageLocation | null {
  const { lat, lon, accuracyMeters, locatedAtSteadyMs } = row;
  if (lat === null || lon === null) return null;
  const location = { lat, lon, accuracyMeters, locatedAtSteadyMs };
  return row.locationUnconfirmed === 1 ? { ...location, isUnconfirmed: true } : location;
}

function convertToEntry(row: InboxRow): InboxEntry {
  const { directContactJson } = row;
  return {
    id: row.id,
    kind: row.safe === 1 ? 'safe' : 'distress',
    text: row.text,
    details: decodeDetails(row.details),
    batteryPercent: row.batteryPercent,
    channel: row.channel,
    senderTag: row.senderTag,
    hops: row.hops,
    sequence: row.sequence,
    ts: row.ts,
    startedAtSteadyMs: row.startedAtSteadyMs,
    sentAtSteadyMs: row.sentAtSteadyMs,
    isAgeLowerBound: row.ageLowerBound === 1,
    location: convertToLocation(row),
    receivedAtSteadyMs: row.receivedAt,
    isRead: row.read === 1,
    progress: row.progress,
    unconfirmedSafeAtSteadyMs: row.unconfirmedSafeAtSteadyMs,
    directContact: directContactJson === null ? null : (JSON.parse(directContactJson) as DirectContact),
  };
}

function convertToRow(entry: InboxEntry): InboxRow {
  const { location, directContact } = entry;
  return {
    id: entry.id,
    safe: Number(entry.kind === 'safe'),
    text: entry.text,
    details: encodeDetails(entry.details),
    batteryPercent: entry.batteryPercent,
    channel: entry.channel,
    senderTag: entry.senderTag,
    hops: entry.hops,
    sequence: entry.sequence,
    ts: entry.ts,
    startedAtSteadyMs: entry.startedAtSteadyMs,
    sentAtSteadyMs: entry.sentAtSteadyMs,
    ageLowerBound: Number(entry.isAgeLowerBound),
    receivedAt: entry.receivedAtSteadyMs,
    read: Number(entry.isRead),
    progress: entry.progress,
    unconfirmedSafeAtSteadyMs: entry.unconfirmedSafeAtSteadyMs,
    directContactJson: directContact && JSON.stringify(directContact),
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    accuracyMeters: location?.accuracyMeters ?? null,
    locatedAtSteadyMs: location?.locatedAtSteadyMs ?? null,
    locationUnconfirmed: Number(location?.isUnconfirmed ?? false),
  };
}

/** Reads at most `maxCount` entries whose `arrivalIndex` is below `beforeIndex`. */
export function readInboxPage(
  database: Database,
  maxCount: number,
  beforeIndex = Number.MAX_SAFE_INTEGER,
): InboxPage {
  const rows = database.getRows<InboxRow & { arrivalIndex: number }>(
    'SELECT * FROM InboxMessage WHERE arrivalIndex < ? ORDER BY arrivalIndex DESC LIMIT ?',
    [beforeIndex, maxCount],
  );
  return { entries: rows.map(convertToEntry), nextIndex: rows[maxCount - 1]?.arrivalIndex ?? null };
}

/** Inserts the entry, or updates it and keeps its arrival order. */
export function writeInboxEntry(database: Database, entry: InboxEntry): void {
  const row: Record<keyof InboxRow, string | number | null> = convertToRow(entry);
  const columns = Object.keys(row);
  const parameters = columns.map((_, index) => `?${index + 1}`).join();
  database.run(
    `INSERT INTO InboxMessage (${columns.join()}) VALUES (${parameters})
     ON CONFLICT (id) DO UPDATE SET (${columns.join()}) = (${parameters})`,
    Object.values(row),
  );
}

export function deleteInboxEntry(database: Database, id: string): void {
  database.run('DELETE FROM InboxMessage WHERE id = ?', [id]);
}

/** Returns whether the user wrote the message with `id`, which may be a prefix. */
export function isMessageSent(database: Database, id: string): boolean {
  const sql = `SELECT 1 FROM SentMessage WHERE id BETWEEN ? AND ? LIMIT 1`;
  return database.getRows(sql, [id, isIdPrefix(id) ? `${id}~` : id]).length > 0;
}
