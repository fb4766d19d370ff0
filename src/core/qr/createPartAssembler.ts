import { MINUTE_MS } from '../time';
import type { QrPart } from './payload';

/** Counted from the last scan of any part of the message. */
export const PART_TIMEOUT_MS = MINUTE_MS;
const MAX_MESSAGE_COUNT = 8;

export interface PartProgress {
  messageId: string;
  partCount: number;
  /** Ascending, from 1. */
  scannedPartNumbers: readonly number[];
}

type AssemblyResult = { isComplete: true; payload: string } | { isComplete: false; progress: PartProgress };

export interface PartAssembler {
  /** A complete message stays complete while its parts repeat, because the sender's carousel loops. */
  addPart: (part: QrPart, monotonicMs: number) => AssemblyResult;
  clearParts: () => void;
}

interface Assembly {
  /** One element per part; null until it is scanned. */
  chunks: (string | null)[];
  lastScanMs: number;
}

/** A part that contradicts the held ones belongs to another payload with the same id, and must not be mixed in. */
function canAddPart({ chunks, lastScanMs }: Assembly, part: QrPart, monotonicMs: number): boolean {
  if (monotonicMs - lastScanMs >= PART_TIMEOUT_MS || chunks.length !== part.partCount) return false;
  const heldChunk = chunks[part.partNumber - 1];
  return heldChunk === null || heldChunk === part.chunk;
}

export function createPartAssembler(): PartAssembler {
  /** By message id, least recently scanned first. */
  const assemblies = new Map<string, Assembly>();

  function storeAssembly(messageId: string, assembly: Assembly): void {
    assemblies.delete(messageId);
    assemblies.set(messageId, assembly);
    const [oldestId] = assemblies.keys();
    if (oldestId !== undefined && assemblies.size > MAX_MESSAGE_COUNT) assemblies.delete(oldestId);
  }

  function addPart(part: QrPart, monotonicMs: number): AssemblyResult {
    const { messageId, partCount } = part;
    const assembly = assemblies.get(messageId);
    const chunks =
      assembly && canAddPart(assembly, part, monotonicMs)
        ? assembly.chunks
        : new Array<string | null>(partCount).fill(null);
    chunks[part.partNumber - 1] = part.chunk;
    storeAssembly(messageId, { chunks, lastScanMs: monotonicMs });

    if (!chunks.includes(null)) return { isComplete: true, payload: chunks.join('') };
    const scannedPartNumbers = chunks.flatMap((chunk, index) => (chunk === null ? [] : [index + 1]));
    return { isComplete: false, progress: { messageId, partCount, scannedPartNumbers } };
  }

  return { addPart, clearParts: () => assemblies.clear() };
}
