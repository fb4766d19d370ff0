import type { Status } from '../../core/acoustic/status/statusPayload';
import { SPARSE_INTERVAL_MS } from '../../core/signal/beaconRhythm';
import type { Translate } from '../../i18n/Translate';
import type { AudioClip } from '../../ports/AudioOutput';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { IncidentService } from '../incident/IncidentService';
import type { AudioService, PlaybackLease } from '../signals/createAudioService';
import type { PlaybackStatus } from '../signals/startRecoveringPlayback';
import { type BeaconPlan, hasSameTiming, type TimedOutput, type WhistleStatus } from './beaconState';
import { createWhistleLoop, type WhistleLoop } from './createWhistleLoop';

const UPDATE_INTERVAL_MS = 500;
const WHISTLE_IDS = { normal: 'rescue-whistle', saving: 'alpine-distress', sparse: 'short-whistle' } as const;
/** The frame takes five times as long as the blasts of a sparse signal, so only every third one has it. */
const SPARSE_SIGNALS_PER_FRAME = 3;
const SILENCE_SAMPLE_RATE_HZ = 8000;
const SILENCE_DURATION_SECONDS = 30;

interface Dependencies {
  audio: AudioService;
  clock: Clock;
  getStatus: () => Status | null;
  incident: Pick<IncidentService, 'store'>;
  t: Translate;
  onStatus: (status: WhistleStatus) => void;
}

/** A locked phone suspends an app that plays nothing, and the next signal would then never start. */
function createSilentClip(): AudioClip {
  const sampleRateHz = SILENCE_SAMPLE_RATE_HZ;
  return { samples: new Int16Array(SILENCE_DURATION_SECONDS * sampleRateHz), sampleRateHz };
}

/** Plays the whistle and the status frame on one background lease, so that the user's volume is kept. */
export function createWhistleOutput(dependencies: Dependencies): TimedOutput {
  const { audio, clock, getStatus, incident, t, onStatus } = dependencies;
  let runningPlan: BeaconPlan | null = null;
  let status: WhistleStatus = 'off';
  let player: PlaybackLease | null = null;
  /** Null between two sparse signals. */
  let loop: WhistleLoop | null = null;
  let sparseSignalIndex = 0;
  let cancelUpdates: CancelTimer | undefined;

  function setStatus(nextStatus: WhistleStatus): void {
    status = nextStatus;
    onStatus(status);
  }

  function handlePlaybackStatus(playbackStatus: PlaybackStatus): void {
    // The ages in the frame are outdated after a pause of unknown length.
    if (player && playbackStatus === 'playing' && status !== 'playing') loop?.replaceFrame(player);
    setStatus(playbackStatus === 'playing' ? 'playing' : 'waiting');
  }

  function getElapsedMs({ rhythmStartedAtMonotonicMs }: BeaconPlan): number {
    return clock.getMonotonicMs() - rhythmStartedAtMonotonicMs;
  }

  function getSparseSignalIndex(plan: BeaconPlan): number {
    return plan.rhythm === 'sparse' ? Math.floor(getElapsedMs(plan) / SPARSE_INTERVAL_MS) : 0;
  }

  function acquirePlayer(clip: AudioClip): PlaybackLease {
    setStatus('playing');
    cancelUpdates = clock.startInterval(updatePlayer, UPDATE_INTERVAL_MS);
    return audio.acquirePlayback({
      isBackground: true,
      clip,
      isLooping: true,
      isVolumeRaised: true,
      title: t('sounds.names.rescue-whistle'),
      onStatus: handlePlaybackStatus,
      onTakeover: () => setStatus('paused'),
    });
  }

  function startLoop(plan: BeaconPlan): void {
    sparseSignalIndex = getSparseSignalIndex(plan);
    const hasFrame = sparseSignalIndex % SPARSE_SIGNALS_PER_FRAME === 0;
    loop = createWhistleLoop(WHISTLE_IDS[plan.rhythm], hasFrame ? getStatus : () => null);
    if (player) player.replaceClip(loop.initialClip);
    else player = acquirePlayer(loop.initialClip);
  }

  function updatePlayer(): void {
    if (!runningPlan || !player || status !== 'playing') return;
    if (getSparseSignalIndex(runningPlan) !== sparseSignalIndex) {
      startLoop(runningPlan);
    } else if (runningPlan.rhythm === 'sparse' && loop?.isAtPeriodEnd(player.getPositionMs() ?? 0)) {
      loop = null;
      player.replaceClip(createSilentClip());
    } else {
      loop?.updateFrame(player);
    }
  }

  function applyPlan(plan: BeaconPlan | null): void {
    const nextPlan = plan?.isWhistleEnabled ? plan : null;
    if (hasSameTiming(nextPlan, runningPlan)) return;
    runningPlan = nextPlan;
    if (nextPlan) {
      startLoop(nextPlan);
      return;
    }
    cancelUpdates?.();
    player?.release();
    player = null;
    loop = null;
    setStatus('off');
  }

  function getRemainingGapMs(): number | null {
    if (!runningPlan || !player || status !== 'playing') return null;
    const positionMs = player.getPositionMs() ?? 0;
    if (loop && !(runningPlan.rhythm === 'sparse' && loop.isInFinalGap(positionMs))) {
      return loop.getRemainingGapMs(positionMs);
    }
    return SPARSE_INTERVAL_MS - (getElapsedMs(runningPlan) % SPARSE_INTERVAL_MS);
  }

  incident.store.subscribe(({ revision }, { revision: previousRevision }) => {
    if (!player || revision === previousRevision) return;
    const isLocationRemoved = previousRevision?.location && !revision?.location;
    if (isLocationRemoved) loop?.replaceFrame(player);
    else loop?.invalidateFrame();
  });

  return { applyPlan, getRemainingGapMs };
}
