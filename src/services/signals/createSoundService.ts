import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getPeriodMs } from '../../core/signal/pattern';
import {
  getSignalId,
  getSignalPattern,
  isPracticeSignal,
  normalizeSignal,
  renderSignal,
  type SoundSignal,
} from '../../core/signal/soundSignal';
import { SECOND_MS } from '../../core/time';
import type { Translate } from '../../i18n/Translate';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';
import type { FeedbackService } from '../feedback/createFeedbackService';
import type { AudioService, PlaybackLease } from './createAudioService';
import { createElapsedTimeTracker, type ElapsedTimeTracker } from './createElapsedTimeTracker';
import type { PlaybackStatus } from './startRecoveringPlayback';

/** A dragged slider replaces the loop at most this often. */
const ADJUSTMENT_INTERVAL_MS = 200;

export interface SoundSession {
  /** As `normalizeSignal` returns it. */
  signal: SoundSignal;
  /** Only CPR is ever `suspended`: any other sound ends when another client takes the audio device. */
  status: PlaybackStatus | 'suspended';
  /** Kept when only the CPR mode, the frequency or the tempo changes. */
  startedAtMonotonicMs: number;
}

export interface SoundService {
  store: StoreApi<{ session: SoundSession | null }>;
  /** Replaces the current signal. Call it again to change the CPR mode, the frequency or the tempo. */
  startSound: (signal: SoundSignal) => void;
  stopSound: () => void;
  /**
   * The time since the current loop first started, from the playback position; 0 without a session.
   * While nothing plays it is constant, except for CPR, which the clock then paces.
   */
  getElapsedMs: () => number;
  resetState: () => void;
}

interface Dependencies {
  audio: AudioService;
  feedback: FeedbackService;
  ports: Pick<Ports, 'clock'>;
  t: Translate;
}

export function createSoundService({ audio, feedback, ports, t }: Dependencies): SoundService {
  const { clock } = ports;
  const store = createStore<{ session: SoundSession | null }>(() => ({ session: null }));
  let loop: { lease: PlaybackLease; tracker: ElapsedTimeTracker } | null = null;
  let cancelAdjustment: CancelTimer | null = null;

  function getName(signal: SoundSignal): string {
    return t(`sounds.names.${getSignalId(signal)}`);
  }

  function publishStatus(status: SoundSession['status']): void {
    const { session } = store.getState();
    if (!session || session.status === status || status === 'starting') return;
    store.setState({ session: { ...session, status } });
    if (status === 'suspended') return;
    const textKey = status === 'call-blocked' ? 'interrupted' : status;
    feedback.announceText(t(`sounds.announcements.${textKey}`, { name: getName(session.signal) }));
  }

  function releaseLoop(): void {
    cancelAdjustment?.();
    cancelAdjustment = null;
    loop?.lease.release();
    loop = null;
  }

  function playLoop(signal: SoundSignal): void {
    const clip = renderSignal(signal);
    releaseLoop();

    function handleStatus(status: SoundSession['status']): void {
      tracker.setPlaying(status === 'playing');
      publishStatus(status);
    }

    const lease = audio.acquirePlayback({
      clip,
      isLooping: true,
      title: getName(signal),
      isVolumeRaised: !isPracticeSignal(signal),
      onStatus: handleStatus,
      onTakeover: signal.kind === 'cpr' ? () => handleStatus('suspended') : stopSound,
    });
    const tracker = createElapsedTimeTracker({
      clock,
      player: lease,
      loopDurationMs: (clip.samples.length / clip.sampleRateHz) * SECOND_MS,
      periodMs: getPeriodMs(getSignalPattern(signal)),
      hasClockFallback: signal.kind === 'cpr',
    });
    loop = { lease, tracker };
  }

  function applyAdjustment(): void {
    const { session } = store.getState();
    if (session) playLoop(session.signal);
  }

  function startSound(requestedSignal: SoundSignal): void {
    const signal = normalizeSignal(requestedSignal);
    const { session } = store.getState();
    if (!session || getSignalId(session.signal) !== getSignalId(signal)) {
      playLoop(signal);
      store.setState({
        session: { signal, status: 'starting', startedAtMonotonicMs: clock.getMonotonicMs() },
      });
      feedback.playHaptic('beat');
      return;
    }
    if (shallow(session.signal, signal)) return;
    if (isPracticeSignal(signal))
      cancelAdjustment ??= clock.startTimeout(applyAdjustment, ADJUSTMENT_INTERVAL_MS);
    else playLoop(signal);
    store.setState({ session: { ...session, signal } });
  }

  function stopSound(): void {
    const { session } = store.getState();
    if (!session) return;
    releaseLoop();
    store.setState({ session: null });
    feedback.playHaptic('beat');
    feedback.announceText(t('sounds.announcements.stopped', { name: getName(session.signal) }));
  }

  return {
    store,
    startSound,
    stopSound,
    getElapsedMs: () => loop?.tracker.getElapsedMs() ?? 0,
    resetState: stopSound,
  };
}
