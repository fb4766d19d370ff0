import { MINUTE_MS } from '../time';
import type { QrPart } from './payload';

/** Counted from the last scan of any part of the series. */
export const PART_TIMEOUT_MS = MINUTE_MS;
const MAX_SERIES_COUNT = 8;

export interface PartProgress {
  seriesId: string;
  partCount: number;
  /** Ascending, from 1. */
  scannedPartNumbers: readonly number[];
}

type AssemblyResult = { isComplete: true; payload: string } | { isComplete: false; progress: PartProgress };

export interface PartAssembler {
  /** A complete series stays complete while its parts repeat, because the sender's carousel loops. */
  addPart: (part: QrPart, monotonicMs: number) => AssemblyResult;
  clearParts: () => void;
}

interface Assembly {
  /** One element per part; null until it is scanned. */
  chunks: (string | null)[];
  scannedAtMonotonicMs: number;
}

/** A part that contradicts the stored ones belongs to another payload with the same id. */
function canAddPart({ chunks, scannedAtMonotonicMs }: Assembly, part: QrPart, monotonicMs: number): boolean {
  if (monotonicMs - scannedAtMonotonicMs >= PART_TIMEOUT_MS || chunks.length !== part.partCount) return false;
  const storedChunk = chunks[part.partNumber - 1];
  return storedChunk === null || storedChunk === part.chunk;
}

export function createPartAssembler(): PartAssembler {
  /** By series id, least recently scanned first. */
  const assemblies = new Map<string, Assembly>();

  function storeAssembly(seriesId: string, assembly: Assembly): void {
    assemblies.delete(seriesId);
    assemblies.set(seriesId, assembly);
    const [oldestId] = assemblies.keys();
    if (oldestId !== undefined && assemblies.size > MAX_SERIES_COUNT) assemblies.delete(oldestId);
  }

  function addPart(part: QrPart, monotonicMs: number): AssemblyResult {
    const { seriesId, partCount } = part;
    const assembly = assemblies.get(seriesId);
    const chunks =
      assembly && canAddPart(assembly, part, monotonicMs)
        ? assembly.chunks
        : new Array<string | null>(partCount).fill(null);
    chunks[part.partNumber - 1] = part.chunk;
    storeAssembly(seriesId, { chunks, scannedAtMonotonicMs: monotonicMs });

    if (!chunks.includes(null)) return { isComplete: true, payload: chunks.join('') };
    const scannedPartNumbers = chunks.flatMap((chunk, index) => (chunk === null ? [] : [index + 1]));
    return { isComplete: false, progress: { seriesId, partCount, scannedPartNumbers } };
  }

  return { addPart, clearParts: () => assemblies.clear() };
}
