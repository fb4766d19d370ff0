import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioClip } from '../../ports/AudioOutput';
import type { MicrophoneCapture, SampleListener } from '../../ports/Microphone';
import type { BaseServices } from '../createBaseServices';
import { createSerialQueue } from '../createSerialQueue';
import { createVolumeControl, type VolumePolicy, type VolumeStatus } from './createVolumeControl';
import { type PlaybackStatus, startRecoveringPlayback } from './startRecoveringPlayback';

const VOLUME_POLL_INTERVAL_MS = 500;

export interface AudioState {
  /** Null while no client holds the device for playback. */
  playbackStatus: PlaybackStatus | null;
  /** Null without playback, and until the first reading. */
  volumeStatus: VolumeStatus | null;
}

export interface PlaybackClient {
  clip: AudioClip;
  isLooping: boolean;
  /** Shown on the lock screen. */
  title: string;
  /** Whether to raise the loudspeaker to its maximum once playback has started. */
  isVolumeRaised: boolean;
  /** Reports each change from the initial `starting`. */
  onStatus?: (status: PlaybackStatus) => void;
  /** A clip that does not loop has ended, and the device is released. */
  onFinished?: () => void;
  onTakeover: () => void;
}

export interface MicrophoneClient {
  onSamples: SampleListener;
  onStarted?: () => void;
  /** Capture could not start, and the device is released. */
  onFailure: () => void;
  onTakeover: () => void;
}

export interface AudioLease {
  /** Has no effect after a release or a takeover. No callback follows. */
  release: () => void;
}

export interface PlaybackLease extends AudioLease {
  /** Position within the clip, or null while there is no player. */
  getPositionMs: () => number | null;
}

/** The one owner of the audio device. Acquiring it ends the previous lease and calls its `onTakeover`. */
export interface AudioService {
  store: StoreApi<AudioState>;
  acquirePlayback: (client: PlaybackClient) => PlaybackLease;
  /** Does not request the microphone permission. */
  acquireMicrophone: (client: MicrophoneClient) => AudioLease;
  isInUse: () => boolean;
}

interface Owner {
  isVolumeRaised: boolean;
  stopDevice: () => void;
  onTakeover: () => void;
}

const IDLE_STATE: AudioState = { playbackStatus: null, volumeStatus: null };

export function createAudioService(base: BaseServices): AudioService {
  const { ports, display, errorReporter } = base;
  const store = createStore(() => IDLE_STATE);
  const enqueueTask = createSerialQueue(ports.logger);
  let owner: Owner | null = null;
  const volume = createVolumeControl(base, { getPolicy: getVolumePolicy, onStatus: publishVolumeStatus });

  function getVolumePolicy(): VolumePolicy {
    if (!owner?.isVolumeRaised) return 'restore';
    return store.getState().playbackStatus === 'playing' ? 'raise' : 'hold';
  }

  function publishVolumeStatus(volumeStatus: VolumeStatus): void {
    const state = store.getState();
    if (state.playbackStatus === null || state.volumeStatus === volumeStatus) return;
    // Before the volume is raised, a reading would show a warning that is about to disappear.
    if (getVolumePolicy() !== 'hold') store.setState({ volumeStatus });
  }

  /** Timers resume a silenced player and end a single acoustic transmission, also in the background. */
  function setBackgroundTimersEnabled(isEnabled: boolean): void {
    errorReporter.logRejection('setBackgroundTimersEnabled', ports.backgroundTimers.setEnabled(isEnabled));
  }

  function releaseDevice(releasingOwner: Owner): void {
    if (owner !== releasingOwner) return;
    owner = null;
    store.setState(IDLE_STATE);
    releasingOwner.stopDevice();
  }

  /** The caller notifies the evicted owner last, so that its callback sees the new lease in effect. */
  function evictOwner(): Owner | null {
    const evictedOwner = owner;
    if (evictedOwner) releaseDevice(evictedOwner);
    return evictedOwner;
  }

  function acquirePlayback(client: PlaybackClient): PlaybackLease {
    const releaseLock = display.acquireLock('awake');
    const evictedOwner = evictOwner();
    const cancelPolling = ports.clock.startInterval(volume.applyPolicy, VOLUME_POLL_INTERVAL_MS);
    const playback = startRecoveringPlayback(ports, enqueueTask, {
      ...client,
      onStatus: (playbackStatus) => {
        store.setState({ playbackStatus });
        volume.resetRaiseAttempt();
        volume.applyPolicy();
        client.onStatus?.(playbackStatus);
      },
      onFinished: () => {
        releaseDevice(playbackOwner);
        client.onFinished?.();
      },
    });
    const playbackOwner: Owner = {
      isVolumeRaised: client.isVolumeRaised,
      onTakeover: client.onTakeover,
      stopDevice: () => {
        playback.stop();
        cancelPolling();
        setBackgroundTimersEnabled(false);
        releaseLock();
        volume.applyPolicy();
      },
    };
    owner = playbackOwner;
    setBackgroundTimersEnabled(true);
    store.setState({ playbackStatus: 'starting' });
    evictedOwner?.onTakeover();
    return { getPositionMs: playback.getPositionMs, release: () => releaseDevice(playbackOwner) };
  }

  function acquireMicrophone(client: MicrophoneClient): AudioLease {
    const evictedOwner = evictOwner();
    let capture: MicrophoneCapture | undefined;
    const captureOwner: Owner = {
      isVolumeRaised: false,
      onTakeover: client.onTakeover,
      // Queued, because the capture may still be starting.
      stopDevice: () => enqueueTask('stopCapture', () => Promise.resolve(capture?.stop())),
    };
    const isOwner = (): boolean => owner === captureOwner;
    owner = captureOwner;

    enqueueTask('startCapture', async () => {
      if (!isOwner()) return;
      try {
        capture = await ports.microphone.startCapture((samples, sampleRateHz) => {
          if (isOwner()) client.onSamples(samples, sampleRateHz);
        });
      } catch (error) {
        ports.logger.logError('startCapture', error);
      }
      if (!isOwner()) return;
      if (capture) return client.onStarted?.();
      releaseDevice(captureOwner);
      client.onFailure();
    });
    evictedOwner?.onTakeover();
    return { release: () => releaseDevice(captureOwner) };
  }

  return { store, acquirePlayback, acquireMicrophone, isInUse: () => owner !== null };
}
