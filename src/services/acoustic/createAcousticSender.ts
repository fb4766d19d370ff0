import { createStore, type StoreApi } from 'zustand/vanilla';
import { composeAcousticText } from '../../core/acoustic/acousticText';
import { getContentKey, planTransmission, type TransmissionPlan } from '../../core/acoustic/planTransmission';
import type { StatusSource } from '../../core/acoustic/status/createStatus';
import type { InboxEntry, MessageKind } from '../../core/message/message';
import { omitTimesBeforeGap } from '../../core/message/omitTimesBeforeGap';
import { getWireText } from '../../core/message/templates';
import type { TextError } from '../../core/message/text';
import type { AgeClock } from '../../core/steadyTime';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { FeedbackService } from '../feedback/createFeedbackService';
import type { InboxService } from '../inbox/InboxService';
import type { IncidentService, TransmissionLease } from '../incident/IncidentService';
import type { AudioService } from '../signals/createAudioService';
import { getIncidentSource } from './getIncidentStatus';
import {
  REPEAT_GAP_MS,
  startTransmissionPlayback,
  type TransmissionPlayback,
} from './startTransmissionPlayback';

/** The acoustic channel is the only one that can reject a message that the inbox or the composer accepted. */
export type SendResult = { isStarted: true } | { isStarted: false; error: TextError };

export interface AcousticMessage extends TransmissionPlan {
  /** The inbox entry that the message forwards, or null for the user's incident. */
  forwardedId: string | null;
  kind: MessageKind;
  contentKey: string;
}

export interface AcousticSenderState {
  /** The message that is playing, or that `playAgain` would play. */
  message: AcousticMessage | null;
  isPlaying: boolean;
  isRepeating: boolean;
  /** From 0 to 1 within the current transmission. */
  progress: number;
  completedCount: number;
}

/** Plays the user's incident or an inbox entry, and follows its revisions. */
export interface AcousticSender {
  store: StoreApi<AcousticSenderState>;
  /** Plays the current revision. Without one it opens an incident. */
  sendIncident: () => SendResult;
  forwardEntry: (entry: InboxEntry) => SendResult;
  /** Plays the newest revision of the last message. */
  playAgain: () => void;
  stopSending: () => void;
  setRepeating: (isRepeating: boolean) => void;
  resetState: () => void;
}

export interface AcousticSenderDependencies {
  audio: Pick<AudioService, 'acquirePlayback'>;
  feedback: FeedbackService;
  inbox: Pick<InboxService, 'store' | 'getEntry'>;
  incident: IncidentService;
  ports: Pick<Ports, 'clock'>;
  steadyClock: AgeClock;
  t: Translate;
}

const IDLE_STATE: AcousticSenderState = {
  message: null,
  isPlaying: false,
  isRepeating: false,
  progress: 0,
  completedCount: 0,
};

export function createAcousticSender(dependencies: AcousticSenderDependencies): AcousticSender {
  const { audio, feedback, inbox, incident, ports, steadyClock, t } = dependencies;
  const store = createStore(() => IDLE_STATE);
  let playback: TransmissionPlayback | null = null;
  let incidentLease: TransmissionLease | null = null;

  function getSource(forwardedId: string | null): StatusSource | null {
    return forwardedId === null ? getIncidentSource(incident) : (inbox.getEntry(forwardedId) ?? null);
  }

  function createMessage(source: StatusSource, forwardedId: string | null): AcousticMessage {
    const plan = planTransmission(
      omitTimesBeforeGap(source, steadyClock),
      steadyClock.getSteadyMs(),
      REPEAT_GAP_MS,
    );
    return { ...plan, forwardedId, kind: source.kind, contentKey: getContentKey(source) };
  }

  function stopSending(): void {
    if (!playback) return;
    playback.stop();
    playback = null;
    incidentLease?.release();
    incidentLease = null;
    store.setState({ isPlaying: false });
    feedback.announceText(t('acoustic.announcements.stopped'));
  }

  function resetState(): void {
    stopSending();
    store.setState(IDLE_STATE);
  }

  function replaceMessage(message: AcousticMessage): void {
    playback?.replaceFrames(message.frames);
    store.setState({ message, progress: 0 });
  }

  /** A new revision starts at once, so that no withdrawn location or outdated text keeps playing. */
  function followSource(): void {
    const { message } = store.getState();
    if (!message) return;
    const { forwardedId } = message;
    const source = getSource(forwardedId);
    if (!source || (forwardedId === null && source.kind !== message.kind)) {
      resetState();
    } else if (getContentKey(source) !== message.contentKey) {
      replaceMessage(createMessage(source, forwardedId));
      store.setState({ completedCount: 0 });
    }
  }

  /** Keeps the clip while the frames are the same, so that a receiver can accumulate the repeats. */
  function updateAges(message: AcousticMessage): void {
    const source = getSource(message.forwardedId);
    const nextMessage = source && createMessage(source, message.forwardedId);
    if (nextMessage && JSON.stringify(nextMessage) !== JSON.stringify(message)) replaceMessage(nextMessage);
  }

  function handleCompletion(): void {
    const { message, isRepeating, completedCount } = store.getState();
    store.setState({ completedCount: completedCount + 1 });
    incidentLease?.markDelivered();
    feedback.playHaptic('success');
    if (isRepeating && message) updateAges(message);
    else stopSending();
  }

  function startSending(source: StatusSource, forwardedId: string | null): void {
    stopSending();
    const message = createMessage(source, forwardedId);
    playback = startTransmissionPlayback(
      { audio, clock: ports.clock },
      {
        frames: message.frames,
        title: t('acoustic.playingTitle'),
        onProgress: (progress) => store.setState({ progress }),
        onCompleted: handleCompletion,
        onTakeover: stopSending,
      },
    );
    store.setState({ message, isPlaying: true, progress: 0, completedCount: 0 });
    if (forwardedId === null)
      incidentLease = incident.acquireLease({ channel: 'acoustic', onEnd: resetState });
    feedback.announceText(t('acoustic.playingTitle'));
  }

  function startIfTextFits(source: StatusSource, forwardedId: string | null): SendResult {
    const composed = composeAcousticText(getWireText(source), null);
    if (!composed.isValid) return { isStarted: false, error: composed.error };
    startSending(source, forwardedId);
    return { isStarted: true };
  }

  function playAgain(): void {
    const { message } = store.getState();
    if (!message) return;
    // Without a lease the incident's location has not been updated.
    if (message.forwardedId === null && message.kind === 'distress') incident.openIncident();
    const source = getSource(message.forwardedId);
    if (source) startSending(source, message.forwardedId);
  }

  incident.store.subscribe(followSource);
  inbox.store.subscribe(followSource);

  return {
    store,
    sendIncident: () => startIfTextFits(getIncidentSource(incident) ?? incident.openIncident(), null),
    forwardEntry: (entry) => startIfTextFits(entry, entry.id),
    playAgain,
    stopSending,
    setRepeating: (isRepeating) => store.setState({ isRepeating }),
    resetState,
  };
}
