import { BEACON_LIGHT_PATTERNS } from '../../core/signal/beaconRhythm';
import { getRemainingGapMs } from '../../core/signal/pattern';
import { SECOND_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { TorchLease, TorchService } from '../signals/createTorchService';
import type { DisplayService, ReleaseLock } from '../system/createDisplayService';
import { type BeaconPlan, hasSameTiming, type LightStatus, type TimedOutput } from './beaconState';

/** In a longer gap the backlight and the frame callback would drain the battery for a black screen. */
const MAX_BRIGHT_GAP_MS = 10 * SECOND_MS;

interface Dependencies {
  clock: Clock;
  display: DisplayService;
  torch: TorchService;
  onStatus: (status: LightStatus) => void;
  onScreenFlashing: (isFlashing: boolean) => void;
}

/** Flashes the torch. Without one it reports `screen` and raises the brightness, and the UI draws the flashes. */
export function createLightOutput({
  clock,
  display,
  torch,
  onStatus,
  onScreenFlashing,
}: Dependencies): TimedOutput {
  let runningPlan: BeaconPlan | null = null;
  let status: LightStatus = 'off';
  let lease: TorchLease | null = null;
  let releaseBrightLock: ReleaseLock | null = null;
  let cancelBrightnessUpdates: CancelTimer | null = null;

  function getLightGapMs(): number | null {
    if (!runningPlan || status === 'paused') return null;
    const elapsedMs = clock.getMonotonicMs() - runningPlan.rhythmStartedAtMonotonicMs;
    return getRemainingGapMs(BEACON_LIGHT_PATTERNS[runningPlan.rhythm], elapsedMs);
  }

  function updateBrightness(): void {
    const isFlashing = status === 'screen' && (getLightGapMs() ?? Infinity) <= MAX_BRIGHT_GAP_MS;
    if (isFlashing === (releaseBrightLock !== null)) return;
    releaseBrightLock?.();
    releaseBrightLock = isFlashing ? display.acquireLock('bright') : null;
    onScreenFlashing(isFlashing);
  }

  function setStatus(nextStatus: LightStatus): void {
    status = nextStatus;
    cancelBrightnessUpdates?.();
    cancelBrightnessUpdates = status === 'screen' ? clock.startInterval(updateBrightness, SECOND_MS) : null;
    updateBrightness();
    onStatus(status);
  }

  function applyPlan(plan: BeaconPlan | null): void {
    const nextPlan = plan?.isLightEnabled ? plan : null;
    if (hasSameTiming(nextPlan, runningPlan)) return;
    runningPlan = nextPlan;
    lease?.release();
    lease = null;
    if (!nextPlan) {
      setStatus('off');
      return;
    }

    setStatus(status === 'screen' ? 'screen' : 'torch');
    lease = torch.acquireTorch({
      isBackground: true,
      pattern: BEACON_LIGHT_PATTERNS[nextPlan.rhythm],
      startedAtMonotonicMs: nextPlan.rhythmStartedAtMonotonicMs,
      onStatus: (torchStatus) => setStatus(torchStatus === 'running' ? 'torch' : 'screen'),
      onTakeover: () => setStatus('paused'),
    });
  }

  return { applyPlan, getRemainingGapMs: getLightGapMs };
}
