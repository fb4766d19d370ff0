import { type BeaconWhistleId, createBeaconLoop } from '../../core/acoustic/beaconLoop';
import { advanceAges, type Status } from '../../core/acoustic/status/statusPayload';
import { getPeriodMs, getRemainingGapMs } from '../../core/signal/pattern';
import type { AudioClip } from '../../ports/AudioOutput';
import type { PlaybackLease } from '../signals/createAudioService';

/** The end of a period, within its final silence. It spans several updates. */
const PERIOD_END_MS = 3000;
/** A player needs this long to load a clip without cutting a blast. */
const MIN_REPLACEMENT_GAP_MS = 400;

/** One whistle pattern on a player, whose status frame follows the incident. */
export interface WhistleLoop {
  /** The blasts without the frame, which take a millisecond to render. */
  initialClip: AudioClip;
  /** Call it at least twice a second during playback. It replaces an outdated frame in the next silence. */
  updateFrame: (player: PlaybackLease) => void;
  /** Replaces an outdated frame even while it sounds. */
  replaceFrame: (player: PlaybackLease) => void;
  invalidateFrame: () => void;
  isAtPeriodEnd: (positionMs: number) => boolean;
  isInFinalGap: (positionMs: number) => boolean;
  getRemainingGapMs: (positionMs: number) => number;
}

/** `getStatus` returns the status with its present ages, or null for a loop without a frame. */
export function createWhistleLoop(whistleId: BeaconWhistleId, getStatus: () => Status | null): WhistleLoop {
  let loop = createBeaconLoop(whistleId, null);
  let isInvalidated = true;
  const periodMs = getPeriodMs(loop.pattern);
  const frameEndMs = getPeriodMs(loop.pattern.slice(0, -1));
  const isAtPeriodEnd = (positionMs: number): boolean => positionMs >= periodMs - PERIOD_END_MS;

  function replaceFrame(player: PlaybackLease): void {
    isInvalidated = false;
    const positionMs = player.getPositionMs() ?? 0;
    // A loop takes the ages at the start of the period in which its frame next sounds.
    const periodStartDelayMs = positionMs < frameEndMs ? -positionMs : periodMs - positionMs;
    const status = getStatus();
    const nextLoop = createBeaconLoop(whistleId, status && advanceAges(status, periodStartDelayMs));
    if (nextLoop.contentKey === loop.contentKey) return;
    player.replaceClip(nextLoop.renderClip());
    loop = nextLoop;
    void player.seekTo(positionMs);
  }

  function updateFrame(player: PlaybackLease): void {
    const positionMs = player.getPositionMs() ?? 0;
    if (getRemainingGapMs(loop.pattern, positionMs) < MIN_REPLACEMENT_GAP_MS) return;
    if (isInvalidated || isAtPeriodEnd(positionMs)) replaceFrame(player);
  }

  return {
    initialClip: loop.renderClip(),
    updateFrame,
    replaceFrame,
    invalidateFrame: () => {
      isInvalidated = true;
    },
    isAtPeriodEnd,
    isInFinalGap: (positionMs) => positionMs >= frameEndMs,
    getRemainingGapMs: (positionMs) => getRemainingGapMs(loop.pattern, positionMs),
  };
}
