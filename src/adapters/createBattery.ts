import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import type { Battery } from '../ports/Battery';

export function createBattery(): Battery {
  return {
    readBattery: async () => {
      const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
      return {
        // `level` is a 32-bit float from 0 to 1, or -1 when unknown.
        levelPercent: level < 0 ? null : Math.round(level * 100),
        isCharging: state === BatteryState.CHARGING || state === BatteryState.FULL,
      };
    },
  };
}
