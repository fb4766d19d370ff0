import { createStore, type StoreApi } from 'zustand/vanilla';
import type { InboxDecision } from '../../core/message/inboxRule';
import { sanitizeMultilineText } from '../../core/message/text';
import { createPartAssembler, PART_TIMEOUT_MS, type PartProgress } from '../../core/qr/createPartAssembler';
import { decodePart, decodePayload, type QrPart } from '../../core/qr/payload';
import { SECOND_MS } from '../../core/time';
import type { CancelTimer } from '../../ports/Clock';
import type { BaseServices } from '../createBaseServices';

/** Content counts as a new scan after this long out of view. */
const REPEAT_WINDOW_MS = 5 * SECOND_MS;

export type ScanResult =
  | { outcome: 'saved' | 'already-in-inbox'; entryId: string }
  | { outcome: 'own-message' }
  /** `text` is sanitised, and is for display only. */
  | { outcome: 'plain-text'; text: string };

export interface QrScannerState {
  /** The incomplete message whose part was scanned last. */
  progress: PartProgress | null;
  result: ScanResult | null;
}

export interface QrScanner {
  store: StoreApi<QrScannerState>;
  cameraStore: StoreApi<{ hasFailed: boolean }>;
  handleCameraError: (error: unknown) => void;
  /** Takes every camera event. A repeat causes no write and no store update. */
  handleScan: (content: string) => void;
  /** Clears `result`. A code that stays in view does not raise it again. */
  dismissResult: () => void;
  /** Discards the result, every held part and a camera failure. */
  resetScanner: () => void;
}

function convertToResult({ outcome, entry }: InboxDecision): ScanResult {
  if (!entry) return { outcome: 'own-message' };
  return { outcome: outcome === 'duplicate' ? 'already-in-inbox' : 'saved', entryId: entry.id };
}

function isSameProgress(progress: PartProgress, previousProgress: PartProgress | null): boolean {
  return JSON.stringify(progress) === JSON.stringify(previousProgress);
}

export function createQrScanner({ errorReporter, inbox, ports: { clock } }: BaseServices): QrScanner {
  const store = createStore<QrScannerState>(() => ({ progress: null, result: null }));
  const cameraStore = createStore(() => ({ hasFailed: false }));
  const assembler = createPartAssembler();
  /** By content. Several codes can be in view at once. */
  const recentScans = new Map<string, { expiresAtMs: number }>();
  let cancelPartTimeout: CancelTimer | undefined;

  /** `partMessageId` is the id in the headers of the parts that `content` was assembled from. */
  function processContent(content: string, partMessageId?: string): ScanResult {
    const message = decodePayload(content);
    if (message && (partMessageId === undefined || partMessageId === message.id)) {
      return convertToResult(inbox.receiveMessage(message));
    }
    return { outcome: 'plain-text', text: sanitizeMultilineText(content) };
  }

  function handleContent(content: string, partMessageId?: string): void {
    const nowMs = clock.getMonotonicMs();
    for (const [recentContent, { expiresAtMs }] of recentScans) {
      if (expiresAtMs <= nowMs) recentScans.delete(recentContent);
    }

    const expiresAtMs = nowMs + REPEAT_WINDOW_MS;
    const recentScan = recentScans.get(content);
    if (recentScan) {
      recentScan.expiresAtMs = expiresAtMs;
      return;
    }

    const result = processContent(content, partMessageId);
    recentScans.set(content, { expiresAtMs });
    store.setState({ result });
  }

  function discardParts(): void {
    cancelPartTimeout?.();
    assembler.clearParts();
    if (store.getState().progress) store.setState({ progress: null });
  }

  function handlePart(part: QrPart): void {
    cancelPartTimeout?.();
    cancelPartTimeout = clock.startTimeout(discardParts, PART_TIMEOUT_MS);

    const { progress } = store.getState();
    const assembly = assembler.addPart(part, clock.getMonotonicMs());
    if (assembly.isComplete) {
      if (progress?.seriesId === part.seriesId) store.setState({ progress: null });
      handleContent(assembly.payload, part.seriesId);
    } else if (!isSameProgress(assembly.progress, progress)) {
      store.setState({ progress: assembly.progress, result: null });
    }
  }

  return {
    store,
    cameraStore,
    handleCameraError: (error) => {
      errorReporter.logError('openCamera', error);
      cameraStore.setState({ hasFailed: true });
    },
    handleScan: (content) => {
      const part = decodePart(content);
      if (part) handlePart(part);
      else handleContent(content);
    },
    dismissResult: () => store.setState({ result: null }),
    resetScanner: () => {
      discardParts();
      recentScans.clear();
      cameraStore.setState({ hasFailed: false });
      store.setState({ result: null });
    },
  };
}
