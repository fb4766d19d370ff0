import { createStore, type StoreApi } from 'zustand/vanilla';
import { isBatteryLow } from '../../core/signal/battery';
import { getBeaconRhythm } from '../../core/signal/beaconRhythm';
import type { Database } from '../../ports/Database';
import type { Ports } from '../../ports/Ports';
import {
  type BeaconConfiguration,
  deleteBeaconConfiguration,
  readBeaconConfiguration,
  writeBeaconConfiguration,
} from '../../storage/beaconRepository';
import { getOpenRevision } from '../incident/IncidentService';
import type { MeshService } from '../mesh/createMeshService';
import type { ReplyService } from '../replies/createReplyService';
import type { BatteryService } from '../signals/createBatteryService';
import type { LightService } from '../signals/createLightService';
import type { SoundService } from '../signals/createSoundService';
import type { BackgroundTimerService } from '../system/createBackgroundTimerService';
import type { BeaconPlan, BeaconState } from './beaconState';
import { createBeaconOutputs, type OutputDependencies } from './createBeaconOutputs';
import { startOutputAnnouncer } from './runningOutputs';
import { watchLowBatteryDrop, watchPeerArrivals } from './watchers';

/** Transmits the open incident by light, whistle and mesh together, until it is stopped or the incident closes. */
export interface BeaconService {
  store: StoreApi<BeaconState>;
  /** Opens or continues the incident with every output on. Does nothing while running. */
  startBeacon: () => void;
  /** As `startBeacon`, with the switches of the interrupted beacon. */
  resumeBeacon: () => void;
  stopBeacon: () => void;
  dismissInterruptedBeacon: () => void;
  /** Applies and saves the user's switches. Does nothing while the beacon is off. */
  updateConfiguration: (changes: Partial<BeaconConfiguration>) => void;
  /** Starts the next signal now. */
  restartRhythm: () => void;
  /** Each returns the time until the next pulse: 0 during one, and null while the output is not running. */
  getLightGapMs: () => number | null;
  getWhistleGapMs: () => number | null;
  resetState: () => void;
}

interface Dependencies extends OutputDependencies {
  acousticSender: { stopSending: () => void };
  backgroundTimers: BackgroundTimerService;
  battery: BatteryService;
  database: Database;
  light: LightService;
  mesh: MeshService;
  ports: Pick<Ports, 'clock' | 'platform' | 'screenReader'>;
  replies: ReplyService;
  sound: SoundService;
}

const DEFAULT_CONFIGURATION: BeaconConfiguration = {
  isLightEnabled: true,
  isWhistleEnabled: true,
  isBroadcastEnabled: true,
  isPowerSavingEnabled: false,
};

export function createBeaconService(dependencies: Dependencies): BeaconService {
  const { acousticSender, backgroundTimers, battery, broadcast, database, errorReporter, incident } =
    dependencies;
  const { light, mesh, ports, replies, sound, t } = dependencies;
  const interruptedConfiguration = readBeaconConfiguration(database);
  const store = createStore<BeaconState>(() => ({
    plan: null,
    lightStatus: 'off',
    isScreenFlashing: false,
    whistleStatus: 'off',
    isInterrupted: interruptedConfiguration !== null,
  }));
  const outputs = createBeaconOutputs(dependencies, store);
  let stopFunctions: (() => void)[] = [];
  let isPowerSavingDeclined = false;

  function setPlan(plan: BeaconPlan | null): void {
    store.setState({ plan, isInterrupted: false });
    outputs.applyPlan();
    battery.resetEstimate();
  }

  function applyConfiguration(configuration: BeaconConfiguration): void {
    const { plan } = store.getState();
    const rhythm = getBeaconRhythm(configuration.isPowerSavingEnabled, battery.store.getState());
    const rhythmStartedAtMonotonicMs =
      plan?.rhythm === rhythm ? plan.rhythmStartedAtMonotonicMs : ports.clock.getMonotonicMs();
    setPlan({ ...configuration, rhythm, rhythmStartedAtMonotonicMs });
    errorReporter.tryWrite('writeBeaconConfiguration', () =>
      writeBeaconConfiguration(database, configuration),
    );
  }

  function updateConfiguration(changes: Partial<BeaconConfiguration>): void {
    const { plan } = store.getState();
    if (!plan) return;
    if (changes.isPowerSavingEnabled === false)
      isPowerSavingDeclined = isBatteryLow(battery.store.getState().levelPercent);
    applyConfiguration({ ...plan, ...changes });
  }

  function enablePowerSavingUnlessDeclined(): void {
    if (!isPowerSavingDeclined) updateConfiguration({ isPowerSavingEnabled: true });
  }

  function restartRhythm(): void {
    const { plan } = store.getState();
    if (!plan) return;
    store.setState({ plan: { ...plan, rhythmStartedAtMonotonicMs: ports.clock.getMonotonicMs() } });
    outputs.applyPlan();
  }

  function restartSparseRhythm(): void {
    if (store.getState().plan?.rhythm === 'sparse') restartRhythm();
  }

  function followBattery(): void {
    const { plan } = store.getState();
    if (plan && plan.rhythm !== getBeaconRhythm(plan.isPowerSavingEnabled, battery.store.getState())) {
      applyConfiguration(plan);
    }
  }

  /** The Send and Sending screens start and stop the same broadcast. */
  function followBroadcast(isBroadcastEnabled: boolean): void {
    if (store.getState().plan?.isBroadcastEnabled !== isBroadcastEnabled)
      updateConfiguration({ isBroadcastEnabled });
  }

  /** The beacon's leases have background priority, so an earlier signal would keep it suspended. CPR continues. */
  function stopOtherSignals(): void {
    light.stopLight();
    acousticSender.stopSending();
    if (sound.store.getState().session?.signal.kind !== 'cpr') sound.stopSound();
  }

  function runBeacon(configuration: BeaconConfiguration): void {
    if (store.getState().plan) return;
    isPowerSavingDeclined = false;
    stopOtherSignals();
    incident.openIncident();
    stopFunctions = [
      incident.acquireLease({ channel: 'beacon', onEnd: stopBeacon }).release,
      // Timers read the battery and restart the GPS receiver, also without a whistle.
      backgroundTimers.acquireLock(),
      battery.startMonitoring(),
      battery.store.subscribe(followBattery),
      watchLowBatteryDrop(battery, enablePowerSavingUnlessDeclined),
      watchPeerArrivals(mesh, ports.clock, restartSparseRhythm),
      replies.subscribeToReplies(({ isToOwnMessage }) => {
        if (isToOwnMessage) restartSparseRhythm();
      }),
      broadcast.store.subscribe(({ progress }) => followBroadcast(progress !== null)),
      startOutputAnnouncer({ mesh, ports, store, t }),
    ];
    applyConfiguration(configuration);
  }

  function resetState(): void {
    stopFunctions.splice(0).forEach((stop) => stop());
    setPlan(null);
    errorReporter.tryWrite('deleteBeaconConfiguration', () => deleteBeaconConfiguration(database));
  }

  function stopBeacon(): void {
    if (store.getState().plan) resetState();
  }

  function dismissInterruptedBeacon(): void {
    if (store.getState().isInterrupted) resetState();
  }

  function dismissIfIncidentEnded(): void {
    if (!getOpenRevision(incident.store.getState())) dismissInterruptedBeacon();
  }

  incident.store.subscribe(dismissIfIncidentEnded);
  dismissIfIncidentEnded();

  return {
    store,
    startBeacon: () => runBeacon(DEFAULT_CONFIGURATION),
    resumeBeacon: () => runBeacon(interruptedConfiguration ?? DEFAULT_CONFIGURATION),
    stopBeacon,
    dismissInterruptedBeacon,
    updateConfiguration,
    restartRhythm,
    getLightGapMs: outputs.light.getRemainingGapMs,
    getWhistleGapMs: outputs.whistle.getRemainingGapMs,
    resetState,
  };
}
