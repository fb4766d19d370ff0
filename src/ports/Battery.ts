export interface BatteryReading {
  /** An integer from 0 to 100, or null when the platform does not know. */
  levelPercent: number | null;
  isCharging: boolean;
}

export interface Battery {
  readBattery: () => Promise<BatteryReading>;
}
