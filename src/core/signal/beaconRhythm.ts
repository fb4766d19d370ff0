import { MINUTE_MS } from '../time';
import { isBatteryLow } from './battery';
import { ALPINE_DISTRESS_PATTERN, MORSE_SOS_PATTERN } from './distressPatterns';
import { getPeriodMs, type Pattern } from './pattern';

/** `saving` is the Alpine distress signal. `sparse` is one short signal every `SPARSE_INTERVAL_MS`. */
export type BeaconRhythm = 'normal' | 'saving' | 'sparse';

export const SPARSE_INTERVAL_MS = 10 * MINUTE_MS;

const DOUBLE_SOS_DURATIONS_MS = [...MORSE_SOS_PATTERN, ...MORSE_SOS_PATTERN.slice(0, -1)];

export const BEACON_LIGHT_PATTERNS: Record<BeaconRhythm, Pattern> = {
  normal: MORSE_SOS_PATTERN,
  saving: ALPINE_DISTRESS_PATTERN,
  sparse: [...DOUBLE_SOS_DURATIONS_MS, SPARSE_INTERVAL_MS - getPeriodMs(DOUBLE_SOS_DURATIONS_MS)],
};

export function getBeaconRhythm(
  isPowerSavingEnabled: boolean,
  { levelPercent, isCharging }: { levelPercent: number | null; isCharging: boolean },
): BeaconRhythm {
  if (!isPowerSavingEnabled) return 'normal';
  return isBatteryLow(levelPercent) && !isCharging ? 'sparse' : 'saving';
}
