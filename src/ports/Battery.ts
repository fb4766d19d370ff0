export interface BatteryReading {
  /** An integer from 0 to 100, or null if the level is unknown. */
  levelPercent: number | null;
  isCharging: boolean;
}

export interface Battery {
  readBattery: () => Promise<BatteryReading>;
}
