import type { BeaconRhythm } from '../../core/signal/beaconRhythm';
import type { BeaconConfiguration } from '../../storage/beaconRepository';

/** The target state of the outputs. */
export interface BeaconPlan extends BeaconConfiguration {
  rhythm: BeaconRhythm;
  /** When the rhythm's first period began. A change restarts the light and the whistle. */
  rhythmStartedAtMonotonicMs: number;
}

/** `screen`: the torch is unavailable or has failed. `paused`: another lease has the torch. */
export type LightStatus = 'off' | 'torch' | 'screen' | 'paused';

/** `paused`: another lease has the audio device. `waiting`: a call or a failure silences the player. */
export type WhistleStatus = 'off' | 'playing' | 'paused' | 'waiting';

export interface BeaconState {
  /** Null while the beacon is off. */
  plan: BeaconPlan | null;
  lightStatus: LightStatus;
  /** The screen is the light, and the rhythm is not in a long gap. */
  isScreenFlashing: boolean;
  whistleStatus: WhistleStatus;
  /** The beacon was running when the previous launch ended, and its incident is still open. */
  isInterrupted: boolean;
}

/** One channel of the beacon. */
export interface BeaconOutput {
  /** Brings the channel to `plan`, or stops it for null. An unchanged plan has no effect. */
  applyPlan: (plan: BeaconPlan | null) => void;
}

export interface TimedOutput extends BeaconOutput {
  /** Returns the time until the next flash or blast: 0 during one, and null while the output is not running. */
  getRemainingGapMs: () => number | null;
}

export function hasSameTiming(first: BeaconPlan | null, second: BeaconPlan | null): boolean {
  return (
    first?.rhythm === second?.rhythm &&
    first?.rhythmStartedAtMonotonicMs === second?.rhythmStartedAtMonotonicMs
  );
}

/** Returns whether the display is part of the signal: flashing, or dark for power saving. */
export function needsFullScreen({ plan, lightStatus }: BeaconState): boolean {
  return lightStatus === 'screen' || plan?.isPowerSavingEnabled === true;
}
