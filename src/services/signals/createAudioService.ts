import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioClip } from '../../ports/AudioOutput';
import type { Database } from '../../ports/Database';
import type { Ports } from '../../ports/Ports';
import type { BackgroundTimerService } from '../system/createBackgroundTimerService';
import type { DisplayService } from '../system/createDisplayService';
import { createSerialQueue } from '../utilities/createSerialQueue';
import { createLeaseStack, type LeaseClient } from './createLeaseStack';
import { createVolumeControl, type VolumePolicy, type VolumeStatus } from './createVolumeControl';
import { type CaptureCallbacks, startQueuedCapture } from './startQueuedCapture';
import {
  type PlaybackStatus,
  type RecoveringPlayback,
  startRecoveringPlayback,
} from './startRecoveringPlayback';

const VOLUME_POLL_INTERVAL_MS = 500;

export interface AudioState {
  /** Null while no client holds the device for playback. */
  playbackStatus: PlaybackStatus | null;
  /** Null without playback, and until the first reading. */
  volumeStatus: VolumeStatus | null;
}

export interface PlaybackClient extends LeaseClient {
  clip: AudioClip;
  isLooping: boolean;
  /** Shown on the lock screen. */
  title: string;
  /** Whether to raise the loudspeaker to its maximum once playback has started. */
  isVolumeRaised: boolean;
  /** Reports each change from the initial `starting`. A resumed lease plays from position 0. */
  onStatus?: (status: PlaybackStatus) => void;
  /** A clip that does not loop has ended, and the lease is released. */
  onFinished?: () => void;
}

/** The lease is released before `onFailure`. */
export type MicrophoneClient = LeaseClient & CaptureCallbacks;

export interface AudioLease {
  /** No callback follows. */
  release: () => void;
}

export interface PlaybackLease extends AudioLease {
  /** Position within the clip, or null while there is no player. */
  getPositionMs: () => number | null;
  /** Never rejects. Has no effect while there is no player. */
  seekTo: (positionMs: number) => Promise<void>;
  /** Continues with `clip` from position 0, and keeps the player, its lock screen entry and the volume. */
  replaceClip: (clip: AudioClip) => void;
}

/** The one owner of the audio device. `createLeaseStack` decides which lease has it. */
export interface AudioService {
  store: StoreApi<AudioState>;
  acquirePlayback: (client: PlaybackClient) => PlaybackLease;
  /** Does not request the microphone permission. */
  acquireMicrophone: (client: MicrophoneClient) => AudioLease;
  /** Overrides the status `call-blocked` once: the next interruption pauses playback again. */
  playDespiteCall: () => void;
  /** Releases every lease. */
  resetState: () => void;
}

interface Dependencies {
  backgroundTimers: BackgroundTimerService;
  database: Database;
  display: DisplayService;
  ports: Pick<Ports, 'appLifecycle' | 'audioOutput' | 'clock' | 'logger' | 'microphone' | 'systemVolume'>;
}

interface DeviceClient extends LeaseClient {
  isVolumeRaised: boolean;
  /** Returns the function that stops the device. */
  startDevice: () => () => void;
}

const IDLE_STATE: AudioState = { playbackStatus: null, volumeStatus: null };

export function createAudioService({
  backgroundTimers,
  database,
  display,
  ports,
}: Dependencies): AudioService {
  const store = createStore(() => IDLE_STATE);
  const enqueueTask = createSerialQueue(ports.logger);
  const leases = createLeaseStack(switchDevice);
  let stopDevice: (() => void) | undefined;
  let playback: RecoveringPlayback | null = null;
  const volume = createVolumeControl({
    database,
    ports,
    getPolicy: getVolumePolicy,
    onStatus: publishVolumeStatus,
  });

  function switchDevice(owner: DeviceClient | null): void {
    stopDevice?.();
    stopDevice = owner?.startDevice();
    store.setState({ playbackStatus: playback && 'starting', volumeStatus: null });
  }

  function getVolumePolicy(): VolumePolicy {
    if (!leases.getOwner()?.isVolumeRaised) return 'restore';
    return store.getState().playbackStatus === 'playing' ? 'raise' : 'keep';
  }

  function publishVolumeStatus(volumeStatus: VolumeStatus): void {
    const state = store.getState();
    if (state.playbackStatus === null || state.volumeStatus === volumeStatus) return;
    // Before the volume is raised, a reading would show a warning that is about to disappear.
    if (getVolumePolicy() !== 'keep') store.setState({ volumeStatus });
  }

  function startPlayback(client: PlaybackClient, onFinished: () => void): () => void {
    const releaseDisplayLock = display.acquireLock(client.isBackground ? 'transmitting' : 'awake');
    const cancelPolling = ports.clock.startInterval(volume.applyPolicy, VOLUME_POLL_INTERVAL_MS);
    // Timers resume an interrupted player and change or end a clip.
    const releaseTimerLock = backgroundTimers.acquireLock();
    volume.resetRaiseAttempt();
    playback = startRecoveringPlayback(ports, enqueueTask, {
      ...client,
      onFinished,
      onStatus: (playbackStatus) => {
        store.setState({ playbackStatus });
        volume.applyPolicy();
        client.onStatus?.(playbackStatus);
      },
    });
    return () => {
      playback?.stop();
      playback = null;
      cancelPolling();
      releaseTimerLock();
      releaseDisplayLock();
      volume.applyPolicy();
    };
  }

  function acquirePlayback(client: PlaybackClient): PlaybackLease {
    let { clip } = client;
    const deviceClient: DeviceClient = {
      ...client,
      startDevice: () =>
        startPlayback({ ...client, clip }, () => {
          release();
          client.onFinished?.();
        }),
    };
    const release = leases.acquireLease(deviceClient);
    const getOwnPlayback = (): RecoveringPlayback | null =>
      leases.getOwner() === deviceClient ? playback : null;
    return {
      release,
      getPositionMs: () => getOwnPlayback()?.getPositionMs() ?? null,
      seekTo: async (positionMs) => getOwnPlayback()?.seekTo(positionMs),
      replaceClip: (nextClip) => {
        clip = nextClip;
        getOwnPlayback()?.replaceClip(nextClip);
      },
    };
  }

  function acquireMicrophone(client: MicrophoneClient): AudioLease {
    function handleFailure(): void {
      release();
      client.onFailure();
    }

    const release = leases.acquireLease({
      ...client,
      isVolumeRaised: false,
      startDevice: () => startQueuedCapture(ports, enqueueTask, { ...client, onFailure: handleFailure }),
    });
    return { release };
  }

  return {
    store,
    acquirePlayback,
    acquireMicrophone,
    playDespiteCall: () => playback?.restartDespiteCall(),
    resetState: leases.releaseAllLeases,
  };
}
