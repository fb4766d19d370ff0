import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseAcousticText } from '../../core/acoustic/acousticText';
import {
  createAcousticReceiver,
  type ReceiverEvent,
  type TestSignalEvent,
} from '../../core/acoustic/createAcousticReceiver';
import type { MatchEvent } from '../../core/acoustic/createTextMatcher';
import { createEmitter, type Emitter } from '../../core/createEmitter';
import type { InboxDecision } from '../../core/message/inboxRule';
import { MINUTE_MS } from '../../core/time';
import type { Translate } from '../../i18n/Translate';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';
import type { FeedbackService } from '../feedback/createFeedbackService';
import type { AudioService } from '../signals/createAudioService';
import type { DisplayService } from '../system/createDisplayService';
import type { PermissionService } from '../system/createPermissionService';
import { createReceptionWriter, type ReceptionWriterDependencies } from './createReceptionWriter';

/** Longer than one period of the power-saving loop, so that `faint` lasts until the next repeat. */
const OUTCOME_TIMEOUT_MS = 2.5 * MINUTE_MS;

export type ListeningOutcome =
  { type: 'decode-failed' | 'faint' | 'deleted' } | { type: 'repeated'; entryId: string };

export interface AcousticListenerState {
  status: 'stopped' | 'starting' | 'listening' | 'permission-refused' | 'failed';
  /** From 0 to 1, or null when no frame is arriving. */
  progress: number | null;
  /** A decoded text that is saved once its status frame has arrived or is overdue. */
  incomingText: string | null;
  /** Null after a message that an alert reports. */
  outcome: ListeningOutcome | null;
}

export interface AcousticListener {
  store: StoreApi<AcousticListenerState>;
  /** The input level from 0 to 1, ten times a second. Separate, so that it causes no store update. */
  levelStore: StoreApi<{ level: number }>;
  /** Requests the microphone permission, and takes the audio device from any sound. */
  startListening: () => Promise<void>;
  /** Saves `incomingText` first. */
  stopListening: () => void;
  /** Reports the sounds of a phone test, which are never saved. */
  subscribeToTestSignals: Emitter<TestSignalEvent>['subscribe'];
  /** Stops listening and discards `incomingText`. */
  resetState: () => void;
}

interface Dependencies extends ReceptionWriterDependencies {
  audio: Pick<AudioService, 'acquireMicrophone'>;
  display: Pick<DisplayService, 'acquireLock'>;
  feedback: FeedbackService;
  permissions: Pick<PermissionService, 'requestPermission'>;
  ports: Pick<Ports, 'clock'>;
  t: Translate;
}

const STOPPED_STATE: AcousticListenerState = {
  status: 'stopped',
  progress: null,
  incomingText: null,
  outcome: null,
};

function getListeningOutcome({ outcome, entry }: InboxDecision): ListeningOutcome | null {
  if (outcome === 'deleted') return { type: 'deleted' };
  return outcome === 'duplicate' || outcome === 'updated' ? { type: 'repeated', entryId: entry.id } : null;
}

export function createAcousticListener(dependencies: Dependencies): AcousticListener {
  const { audio, display, feedback, permissions, t } = dependencies;
  const { clock } = dependencies.ports;
  const store = createStore(() => STOPPED_STATE);
  const levelStore = createStore(() => ({ level: 0 }));
  const testSignals = createEmitter<TestSignalEvent>();
  const writeReception = createReceptionWriter(dependencies);
  let session: { finishInput: () => void; releaseDevices: () => void } | null = null;
  let cancelOutcomeTimeout: CancelTimer | undefined;

  function setOutcome(outcome: ListeningOutcome | null): void {
    cancelOutcomeTimeout?.();
    if (outcome) cancelOutcomeTimeout = clock.startTimeout(() => setOutcome(null), OUTCOME_TIMEOUT_MS);
    store.setState({ outcome });
  }

  function handleProgress(progress: number | null): void {
    // A status frame may still deliver the message whose text frames failed.
    if (progress !== null && store.getState().outcome?.type === 'decode-failed') setOutcome(null);
    store.setState({ progress });
  }

  function handleReception(event: MatchEvent): void {
    if (event.text !== null) store.setState({ incomingText: null });
    setOutcome(getListeningOutcome(writeReception(event)));
  }

  function reportProblem(type: 'decode-failed' | 'faint'): void {
    if (!session) return;
    feedback.playHaptic(type === 'faint' ? 'beat' : 'error');
    feedback.announceText(t(type === 'faint' ? 'acoustic.faint.title' : 'acoustic.decodeFailed'));
    setOutcome({ type });
  }

  function handleEvent(event: ReceiverEvent): void {
    switch (event.type) {
      case 'level': {
        levelStore.setState({ level: event.level });
        return;
      }
      case 'progress': {
        handleProgress(event.ratio);
        return;
      }
      case 'message': {
        setOutcome(null);
        store.setState({ incomingText: parseAcousticText(event.text).text });
        return;
      }
      case 'status':
      case 'anonymous-text': {
        handleReception(event);
        return;
      }
      case 'test-signal': {
        setOutcome(null);
        testSignals.emit(event);
        return;
      }
      case 'failure': {
        reportProblem('decode-failed');
        return;
      }
      case 'faint': {
        reportProblem('faint');
        return;
      }
    }
  }

  function closeMicrophone(): void {
    session?.releaseDevices();
    session = null;
  }

  function endListening(status: AcousticListenerState['status']): void {
    const finishInput = session?.finishInput;
    closeMicrophone();
    finishInput?.();
    cancelOutcomeTimeout?.();
    store.setState({ ...STOPPED_STATE, status });
  }

  function openMicrophone(): void {
    const { pushSamples, finishInput } = createAcousticReceiver(handleEvent);
    const releaseLock = display.acquireLock('awake');
    const lease = audio.acquireMicrophone({
      onSamples: pushSamples,
      onStarted: () => store.setState({ status: 'listening' }),
      onFailure: () => endListening('failed'),
      onTakeover: () => endListening('stopped'),
    });
    session = {
      finishInput,
      releaseDevices: () => {
        lease.release();
        releaseLock();
      },
    };
  }

  async function startListening(): Promise<void> {
    endListening('starting');
    const permission = await permissions.requestPermission('microphone');
    // A stop or another start may have come while the prompt was open.
    if (store.getState().status !== 'starting' || session) return;
    if (permission === 'granted') openMicrophone();
    else endListening('permission-refused');
  }

  return {
    store,
    levelStore,
    startListening,
    stopListening: () => endListening('stopped'),
    subscribeToTestSignals: testSignals.subscribe,
    resetState: () => {
      closeMicrophone();
      endListening('stopped');
    },
  };
}
