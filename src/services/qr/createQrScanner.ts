import { createStore, type StoreApi } from 'zustand/vanilla';
import { convertToMessage } from '../../core/mesh/packetMessage';
import type { InboxDecision } from '../../core/message/inboxRule';
import type { IncomingMessage } from '../../core/message/message';
import { sanitizeMultilineText } from '../../core/message/text';
import { createPartAssembler, PART_TIMEOUT_MS, type PartProgress } from '../../core/qr/createPartAssembler';
import { createStaticCodeDetector } from '../../core/qr/createStaticCodeDetector';
import { decodeNumberedPart } from '../../core/qr/maker';
import { decodePacketCode, decodePacketPart } from '../../core/qr/packetCode';
import { decodePart, decodePayload, type QrPart } from '../../core/qr/payload';
import { SECOND_MS } from '../../core/time';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Logger } from '../../ports/Logger';
import type { InboxService } from '../inbox/InboxService';
import type { MeshRelay } from '../relay/MeshRelay';

/** Content counts as a new scan after this long out of view. */
const REPEAT_WINDOW_MS = 5 * SECOND_MS;

export type ScanResult =
  | { outcome: 'saved' | 'already-in-inbox'; entryId: string }
  | { outcome: 'own-message' }
  /** `text` is sanitised, and is for display only. */
  | { outcome: 'plain-text'; text: string };

export interface QrScannerState {
  /** The incomplete series whose part was scanned last. */
  progress: PartProgress | null;
  result: ScanResult | null;
}

export interface QrScanner {
  store: StoreApi<QrScannerState>;
  /** The camera must not be mounted while `isInBackground`. */
  cameraStore: StoreApi<{ hasFailed: boolean; isInBackground: boolean }>;
  handleCameraError: (error: unknown) => void;
  /** Takes every camera event. A repeat causes no write and no store update. */
  handleScan: (content: string) => void;
  /** Clears `result`. A code that stays in view does not raise it again. */
  dismissResult: () => void;
  /** Discards the result, every stored part and a camera failure. */
  resetState: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  inbox: InboxService;
  logger: Logger;
  relay: Pick<MeshRelay, 'getPacket' | 'receiveScannedPacket'>;
}

function convertToResult({ outcome, entry }: InboxDecision): ScanResult {
  if (!entry) return { outcome: 'own-message' };
  return { outcome: outcome === 'duplicate' ? 'already-in-inbox' : 'saved', entryId: entry.id };
}

function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function createQrScanner({ appLifecycle, clock, inbox, logger, relay }: Dependencies): QrScanner {
  const store = createStore<QrScannerState>(() => ({ progress: null, result: null }));
  const cameraStore = createStore(() => ({
    hasFailed: false,
    isInBackground: appLifecycle.getStatus() === 'background',
  }));
  const assembler = createPartAssembler();
  const detectStaticCode = createStaticCodeDetector();
  /** By content. Several codes can be in view at once. */
  const scannedAtMonotonicMs = new Map<string, number>();
  let cancelPartTimeout: CancelTimer | undefined;

  function receivePayload(message: IncomingMessage): InboxDecision {
    // The relay keeps the packet of a deleted entry, and its signed revision takes precedence over the code.
    const stored = inbox.getEntry(message.id) ? undefined : relay.getPacket(message.id);
    const restoration =
      stored && inbox.receiveMessage(convertToMessage(stored.packet, stored.createdAtSteadyMs, 'qr'));
    const decision = inbox.receiveMessage(message);
    return restoration ?? decision;
  }

  /** Returns null unless `content` is a message. `seriesId` is from the parts that it was assembled from. */
  function receiveContent(content: string, seriesId?: string): InboxDecision | null {
    const packet = decodePacketCode(content);
    if (packet) {
      const decision = relay.receiveScannedPacket(packet);
      if (decision) inbox.recordPacketCopy(packet);
      return decision;
    }
    const message = decodePayload(content);
    return message && (seriesId === undefined || seriesId === message.id) ? receivePayload(message) : null;
  }

  /** One carousel shows a message in two formats, and refreshes their ages. That makes one result. */
  function showResult(result: ScanResult): void {
    const shownResult = store.getState().result;
    const isSameEntry =
      shownResult &&
      'entryId' in shownResult &&
      'entryId' in result &&
      shownResult.entryId === result.entryId;
    const isNewlySaved = result.outcome === 'saved' && shownResult?.outcome !== 'saved';
    if (isSameEntry ? isNewlySaved : !isEqualJson(result, shownResult)) store.setState({ result });
  }

  function handleContent(content: string, seriesId?: string): void {
    const nowMonotonicMs = clock.getMonotonicMs();
    for (const [recentContent, timeMonotonicMs] of scannedAtMonotonicMs) {
      if (nowMonotonicMs - timeMonotonicMs >= REPEAT_WINDOW_MS) scannedAtMonotonicMs.delete(recentContent);
    }
    const isRepeat = scannedAtMonotonicMs.has(content);
    const wasViewEmpty = scannedAtMonotonicMs.size === 0;
    scannedAtMonotonicMs.set(content, nowMonotonicMs);
    if (isRepeat) return;

    const decision = receiveContent(content, seriesId);
    const result: ScanResult = decision
      ? convertToResult(decision)
      : { outcome: 'plain-text', text: sanitizeMultilineText(content) };
    if (wasViewEmpty) store.setState({ result });
    else showResult(result);
  }

  function discardParts(): void {
    cancelPartTimeout?.();
    assembler.clearParts();
    if (store.getState().progress) store.setState({ progress: null });
  }

  /** `plainText` is shown instead of the progress while the series of `part` is incomplete. */
  function handlePart(part: QrPart, plainText?: string): void {
    cancelPartTimeout?.();
    cancelPartTimeout = clock.startTimeout(discardParts, PART_TIMEOUT_MS);

    const { progress } = store.getState();
    const assembly = assembler.addPart(part, clock.getMonotonicMs());
    if (assembly.isComplete) {
      if (progress?.seriesId === part.seriesId) store.setState({ progress: null });
      handleContent(assembly.payload, part.seriesId);
    } else if (plainText !== undefined) {
      if (progress) store.setState({ progress: null });
      handleContent(plainText);
    } else if (!isEqualJson(assembly.progress, progress)) {
      store.setState({ progress: assembly.progress, result: null });
    }
  }

  function handleScan(content: string): void {
    const messagePart = decodePart(content) ?? decodePacketPart(content);
    if (messagePart) {
      handlePart(messagePart);
      return;
    }
    const textPart = decodeNumberedPart(content);
    if (!textPart) {
      handleContent(content);
      return;
    }
    // Any text may start with "1/2 ". Only a carousel's timing distinguishes a part from it.
    handlePart(textPart, detectStaticCode(content, clock.getMonotonicMs()) ? content : undefined);
  }

  appLifecycle.subscribe((status) => cameraStore.setState({ isInBackground: status === 'background' }));

  return {
    store,
    cameraStore,
    handleCameraError: (error) => {
      logger.logError('openCamera', error);
      cameraStore.setState({ hasFailed: true });
    },
    handleScan,
    dismissResult: () => store.setState({ result: null }),
    resetState: () => {
      discardParts();
      scannedAtMonotonicMs.clear();
      cameraStore.setState({ hasFailed: false });
      store.setState({ result: null });
    },
  };
}
