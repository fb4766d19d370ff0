import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseAcousticText } from '../core/acoustic/acousticText';
import { createAcousticReceiver, type ReceiverEvent } from '../core/acoustic/createAcousticReceiver';
import { UNSIGNED_MESSAGE_DEFAULTS } from '../core/message/message';
import { getMessageKind } from '../core/message/templates';
import { MINUTE_MS } from '../core/time';
import type { BaseServices } from './createBaseServices';
import { createRandomId } from './createRandomId';
import type { AudioService } from './signals/createAudioService';

/** The same text within this time of its last reception belongs to the same entry. */
const REPEAT_WINDOW_MS = MINUTE_MS;

export type ListeningOutcome =
  | { type: 'decode-failed' }
  | { type: 'repeated' }
  /** The inbox could not store `text`, so the screen shows it. */
  | { type: 'save-failed'; text: string };

export interface AcousticListenerState {
  status: 'stopped' | 'starting' | 'listening' | 'permission-refused' | 'failed';
  /** From 0 to 1, or null when no frame is arriving. */
  progress: number | null;
  /** Null after a message that made a new entry: the alert reports that. */
  outcome: ListeningOutcome | null;
}

export interface AcousticListener {
  store: StoreApi<AcousticListenerState>;
  /** The input level from 0 to 1, ten times a second. Separate, so that it causes no store update. */
  levelStore: StoreApi<{ level: number }>;
  /** Requests the microphone permission, and takes the audio device from any sound. */
  startListening: () => Promise<void>;
  stopListening: () => void;
  /** Stops listening and forgets the recently received texts. */
  resetState: () => void;
}

const STOPPED_STATE: AcousticListenerState = { status: 'stopped', progress: null, outcome: null };

export function createAcousticListener(base: BaseServices, audio: AudioService): AcousticListener {
  const { display, errorReporter, inbox, permissions, t } = base;
  const { clock, haptics, randomSource, screenReader } = base.ports;
  const store = createStore(() => STOPPED_STATE);
  const levelStore = createStore(() => ({ level: 0 }));
  const recentEntries = new Map<string, { id: string; receivedAtMs: number }>();
  let releaseDevices: (() => void) | null = null;

  function getEntryId(receivedText: string): string {
    const nowMs = clock.getMonotonicMs();
    for (const [text, { receivedAtMs }] of recentEntries) {
      if (nowMs - receivedAtMs > REPEAT_WINDOW_MS) recentEntries.delete(text);
    }
    const id = recentEntries.get(receivedText)?.id ?? createRandomId(randomSource);
    recentEntries.set(receivedText, { id, receivedAtMs: nowMs });
    return id;
  }

  function saveMessage(receivedText: string): void {
    const { text, coordinates } = parseAcousticText(receivedText);
    const { outcome } = inbox.receiveMessage({
      ...UNSIGNED_MESSAGE_DEFAULTS,
      id: getEntryId(receivedText),
      kind: getMessageKind(text),
      text,
      channel: 'acoustic',
      location: coordinates && { ...coordinates, accuracyMeters: null, locatedAtSteadyMs: null },
    });
    store.setState({ outcome: outcome === 'created' ? null : { type: 'repeated' } });
  }

  function reportDecodeFailure(): void {
    errorReporter.logRejection('playHaptic', haptics.playEffect('error'));
    screenReader.announceText(t('acoustic.decodeFailed'));
    store.setState({ outcome: { type: 'decode-failed' } });
  }

  function handleEvent(event: ReceiverEvent): void {
    if (event.type === 'level') levelStore.setState({ level: event.level });
    if (event.type === 'progress') store.setState({ progress: event.ratio });
    if (event.type === 'message') saveMessage(event.text);
    if (event.type === 'failure') reportDecodeFailure();
  }

  function endListening(status: AcousticListenerState['status']): void {
    releaseDevices?.();
    releaseDevices = null;
    store.setState({ ...STOPPED_STATE, status });
  }

  function openMicrophone(): void {
    const releaseLock = display.acquireLock('awake');
    const lease = audio.acquireMicrophone({
      onSamples: createAcousticReceiver(handleEvent).pushSamples,
      onStarted: () => store.setState({ status: 'listening' }),
      onFailure: () => endListening('failed'),
      onTakeover: () => endListening('stopped'),
    });
    releaseDevices = () => {
      lease.release();
      releaseLock();
    };
  }

  async function startListening(): Promise<void> {
    endListening('starting');
    const permission = await permissions.requestPermission('microphone');
    // A stop or another start may have come while the prompt was open.
    if (store.getState().status !== 'starting' || releaseDevices) return;
    if (permission === 'granted') openMicrophone();
    else endListening('permission-refused');
  }

  return {
    store,
    levelStore,
    startListening,
    stopListening: () => endListening('stopped'),
    resetState: () => {
      endListening('stopped');
      recentEntries.clear();
    },
  };
}
