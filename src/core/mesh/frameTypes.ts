import type { Packet, PacketVersion } from './packet';

export interface SummaryEntry extends PacketVersion {
  shortId: string;
}

export interface TtlUpdate extends SummaryEntry {
  hops: number;
}

/** The JSON format names a packet by `id`, and the compact format by `shortId`. */
export interface OutgoingEntry extends SummaryEntry {
  id: string;
}

export type Frame =
  | { kind: 'packet'; packet: Packet }
  /** In JSON, acknowledgements are summaries too. */
  | { kind: 'summary'; entries: SummaryEntry[]; isLast: boolean }
  | { kind: 'acknowledgements'; entries: SummaryEntry[] }
  | { kind: 'ttl-updates'; updates: TtlUpdate[] }
  /** Also a frame of a type that this release does not know. */
  | { kind: 'malformed' };

/** Writes the frames of one format. */
export interface FrameEncoder {
  /** A summary ends with its first frame of fewer entries. */
  entriesPerFrame: number;
  encodePacket: (packet: Packet) => Uint8Array;
  encodeSummary: (entries: readonly OutgoingEntry[]) => Uint8Array;
  encodeAcknowledgements: (entries: readonly OutgoingEntry[]) => Uint8Array;
}

export function isIntegerInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

/** Returns null unless `items` is an array of arrays that `parseItem` all accepts. */
export function parseTuples<Entry>(
  items: unknown,
  parseItem: (tuple: unknown[]) => Entry | null,
): Entry[] | null {
  if (!Array.isArray(items)) return null;
  const entries = items.map((item) => (Array.isArray(item) ? parseItem(item) : null));
  return entries.every((entry) => entry !== null) ? entries : null;
}
