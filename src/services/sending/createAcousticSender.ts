import { createStore, type StoreApi } from 'zustand/vanilla';
import { encodeTransmission, getTransmissionDurationMs } from '../../core/acoustic/encodeTransmission';
import { composeAcousticText } from '../../core/acoustic/acousticText';
import type { Coordinates } from '../../core/geo/location';
import { getFreshCoordinates } from '../../core/incident/getFreshCoordinates';
import type { InboxEntry } from '../../core/message/message';
import { getWireText } from '../../core/message/templates';
import type { TextError } from '../../core/message/text';
import { SECOND_MS } from '../../core/time';
import type { AudioClip } from '../../ports/AudioOutput';
import type { BaseServices } from '../createBaseServices';
import type { IncidentService, TransmissionLease } from '../incident/IncidentService';
import type { AudioService, PlaybackLease } from '../signals/createAudioService';

/** The volume rises shortly after playback starts. */
const LEADING_SILENCE_MS = 400;
const TRAILING_SILENCE_MS = 2000;
const POLL_INTERVAL_MS = 100;

/** Only sound can refuse a message that the inbox or the composer accepted. */
export type SendResult = { isStarted: true } | { isStarted: false; error: TextError };

export interface AcousticMessage {
  /** The exact text that is transmitted. */
  text: string;
  /** The inbox entry that the text forwards, or null for the user's own message. */
  forwardedId: string | null;
}

export interface AcousticSenderState {
  /** The message that is playing or was played last. */
  message: AcousticMessage | null;
  isPlaying: boolean;
  isRepeating: boolean;
  /** From 0 to 1 within the current transmission. */
  progress: number;
  completedCount: number;
}

export interface AcousticSender {
  store: StoreApi<AcousticSenderState>;
  /** `message.text` must come from `composeAcousticText`. */
  startSending: (message: AcousticMessage) => void;
  sendIncident: () => SendResult;
  forwardEntry: (entry: InboxEntry) => SendResult;
  stopSending: () => void;
  setRepeating: (isRepeating: boolean) => void;
  resetState: () => void;
}

const IDLE_STATE: AcousticSenderState = {
  message: null,
  isPlaying: false,
  isRepeating: false,
  progress: 0,
  completedCount: 0,
};

function createPaddedClip(text: string): AudioClip {
  const { samples, sampleRateHz } = encodeTransmission(text);
  const samplesPerMs = sampleRateHz / SECOND_MS;
  const paddedSamples = new Int16Array(
    samples.length + (LEADING_SILENCE_MS + TRAILING_SILENCE_MS) * samplesPerMs,
  );
  paddedSamples.set(samples, LEADING_SILENCE_MS * samplesPerMs);
  return { samples: paddedSamples, sampleRateHz };
}

export function createAcousticSender(
  base: BaseServices,
  audio: AudioService,
  incident: IncidentService,
): AcousticSender {
  const { errorReporter, t } = base;
  const { clock, haptics, screenReader } = base.ports;
  const store = createStore(() => IDLE_STATE);
  let playback: {
    lease: PlaybackLease;
    cancelPolling: () => void;
    transmission: TransmissionLease | null;
  } | null = null;

  function stopSending(): void {
    if (!playback) return;
    playback.cancelPolling();
    playback.lease.release();
    playback.transmission?.release();
    playback = null;
    store.setState({ isPlaying: false });
    screenReader.announceText(t('acoustic.announcements.stopped'));
  }

  function updateProgress(durationMs: number): void {
    const positionMs = playback?.lease.getPositionMs() ?? 0;
    const progress = Math.min(1, Math.max(0, (positionMs - LEADING_SILENCE_MS) / durationMs));
    const previousState = store.getState();
    if (progress === previousState.progress) return;
    store.setState({ progress });
    if (progress < 1) return;

    playback?.transmission?.markDelivered();
    store.setState({ completedCount: previousState.completedCount + 1 });
    errorReporter.logRejection('playHaptic', haptics.playEffect('success'));
  }

  function pollPlayback(durationMs: number): void {
    const { progress, isRepeating } = store.getState();
    // Stopping one poll after the end lets the loudspeaker's buffer drain.
    if (progress === 1 && !isRepeating) stopSending();
    else updateProgress(durationMs);
  }

  function startSending(message: AcousticMessage): void {
    stopSending();
    // The clip always loops, because a locked phone cannot start a new playback for each repeat.
    const lease = audio.acquirePlayback({
      clip: createPaddedClip(message.text),
      isLooping: true,
      title: t('acoustic.playingTitle'),
      isVolumeRaised: true,
      onTakeover: stopSending,
    });
    const durationMs = getTransmissionDurationMs(message.text);
    playback = {
      lease,
      cancelPolling: clock.startInterval(() => pollPlayback(durationMs), POLL_INTERVAL_MS),
      transmission:
        message.forwardedId === null
          ? incident.acquireLease({ channel: 'acoustic', onEnd: resetState })
          : null,
    };
    store.setState({ message, isPlaying: true, progress: 0, completedCount: 0 });
    screenReader.announceText(t('acoustic.playingTitle'));
  }

  function playText(text: string, coordinates: Coordinates | null, forwardedId: string | null): SendResult {
    const composed = composeAcousticText(text, coordinates);
    if (!composed.isValid) return { isStarted: false, error: composed.error };
    startSending({ text: composed.text, forwardedId });
    return { isStarted: true };
  }

  function sendIncident(): SendResult {
    const { text } = incident.store.getState().revision ?? incident.openIncident();
    return playText(text, getFreshCoordinates(incident.getLocation(), base.steadyClock.getSteadyMs()), null);
  }

  function resetState(): void {
    stopSending();
    store.setState(IDLE_STATE);
  }

  base.inbox.subscribeToDecisions((decision) => {
    if (decision.outcome === 'marked-safe' && decision.entry.id === store.getState().message?.forwardedId)
      resetState();
  });

  return {
    store,
    startSending,
    sendIncident,
    forwardEntry: (entry) => playText(getWireText(entry), entry.location, entry.id),
    stopSending,
    setRepeating: (isRepeating) => store.setState({ isRepeating }),
    resetState,
  };
}
