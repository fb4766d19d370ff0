import { createStore, type StoreApi } from 'zustand/vanilla';
import { estimateRemainingMs, type LevelDrop } from '../../core/signal/battery';
import { MINUTE_MS } from '../../core/time';
import type { BatteryReading } from '../../ports/Battery';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';

export interface BatteryState extends BatteryReading {
  /** Null until the level has dropped twice under the current load. */
  remainingMs: number | null;
}

export interface BatteryService {
  store: StoreApi<BatteryState>;
  /** Reads the battery now and once a minute, until every caller has called the returned function. */
  startMonitoring: () => () => void;
  /** Discards the observed drain. Call it when the load changes. */
  resetEstimate: () => void;
  /** Ends all monitoring and discards the readings. */
  resetState: () => void;
}

type Dependencies = Pick<Ports, 'appLifecycle' | 'battery' | 'clock' | 'logger'>;

export function createBatteryService({ appLifecycle, battery, clock, logger }: Dependencies): BatteryService {
  const store = createStore<BatteryState>(() => ({
    levelPercent: null,
    isCharging: false,
    remainingMs: null,
  }));
  const monitors = new Set<symbol>();
  let cancelPolling: CancelTimer | undefined;
  let drops: LevelDrop[] = [];
  let previousLevelPercent: number | null = null;

  function recordReading({ levelPercent, isCharging }: BatteryReading): void {
    if (isCharging || levelPercent === null || previousLevelPercent === null) drops = [];
    else if (levelPercent > previousLevelPercent) drops = [];
    else if (levelPercent < previousLevelPercent)
      drops.push({ levelPercent, monotonicMs: clock.getMonotonicMs() });
    previousLevelPercent = levelPercent;
    store.setState({ levelPercent, isCharging, remainingMs: estimateRemainingMs(drops) });
  }

  async function pollBattery(): Promise<void> {
    try {
      recordReading(await battery.readBattery());
    } catch (error) {
      logger.logError('readBattery', error);
      recordReading({ levelPercent: null, isCharging: false });
    }
  }

  function resetEstimate(): void {
    drops = [];
    previousLevelPercent = null;
    store.setState({ remainingMs: null });
  }

  function startMonitoring(): () => void {
    if (monitors.size === 0) {
      resetEstimate();
      store.setState(store.getInitialState());
      cancelPolling = clock.startInterval(() => void pollBattery(), MINUTE_MS);
      void pollBattery();
    }
    const monitor = Symbol('monitor');
    monitors.add(monitor);
    return () => {
      if (monitors.delete(monitor) && monitors.size === 0) cancelPolling?.();
    };
  }

  function resetState(): void {
    monitors.clear();
    cancelPolling?.();
    resetEstimate();
    store.setState(store.getInitialState());
  }

  // Timers may have been suspended in the background.
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active' && monitors.size > 0) void pollBattery();
  });

  return { store, startMonitoring, resetEstimate, resetState };
}
