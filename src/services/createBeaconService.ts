import { createStore, type StoreApi } from 'zustand/vanilla';
import { ALPINE_DISTRESS_PATTERN, MORSE_SOS_PATTERN } from '../core/signal/distressPatterns';
import type { Pattern } from '../core/signal/pattern';
import {
  type BeaconRecord,
  type BeaconSwitches,
  deleteBeaconRecord,
  readBeaconRecord,
  writeBeaconRecord,
} from '../storage/beaconRepository';
import type { BaseServices } from './createBaseServices';
import { createBeaconWhistle, isWhistlePlaying } from './createBeaconWhistle';
import type { BroadcastService } from './broadcast/createBroadcastService';
import { getOpenRevision, type IncidentService } from './incident/IncidentService';
import type { SignalServices } from './signals/createSignalServices';
import type { TorchLease } from './signals/createTorchService';

export interface BeaconSession {
  /** Unix time, so that the elapsed time includes sleep and a restart. */
  startedAt: number;
  /** The screen takes over when the torch is unavailable or fails. */
  lightOutput: 'torch' | 'screen' | 'off';
  lightPattern: Pattern;
  patternStartedAtMonotonicMs: number;
  isPowerSavingEnabled: boolean;
}

export interface BeaconState {
  session: BeaconSession | null;
  /** The start time of a beacon that was running when the previous launch ended. */
  interruptedStartedAt: number | null;
}

/** Light, whistle and mesh together. The whistle and the broadcast keep their state in their own services. */
export interface BeaconService {
  store: StoreApi<BeaconState>;
  /** Switches every output on, continuing an interrupted beacon or broadcast. Does nothing while running. */
  startBeacon: () => void;
  /** Continues the interrupted beacon with its light, whistle and power-saving switches. It always broadcasts. */
  resumeBeacon: () => void;
  stopBeacon: () => void;
  dismissInterruptedBeacon: () => void;
  setLightEnabled: (isEnabled: boolean) => void;
  setWhistleEnabled: (isEnabled: boolean) => void;
  setBroadcastEnabled: (isEnabled: boolean) => void;
  setPowerSavingEnabled: (isEnabled: boolean) => void;
}

interface Dependencies extends Pick<SignalServices, 'audio' | 'battery' | 'light' | 'sound' | 'torch'> {
  broadcast: BroadcastService;
  incident: IncidentService;
}

interface Outputs {
  isLightEnabled: boolean;
  isWhistleEnabled: boolean;
  isBroadcastEnabled: boolean;
}

const DEFAULT_SWITCHES: BeaconSwitches = {
  isLightEnabled: true,
  isWhistleEnabled: true,
  isPowerSavingEnabled: false,
};

/** Whether the display itself is part of the signal: flashing, or dark to save battery. */
export function needsFullScreen({ lightOutput, isPowerSavingEnabled }: BeaconSession): boolean {
  return lightOutput === 'screen' || isPowerSavingEnabled;
}

export function createBeaconService(base: BaseServices, dependencies: Dependencies): BeaconService {
  const { database, display, errorReporter, t } = base;
  const { clock, screenReader } = base.ports;
  const { audio, battery, broadcast, incident, light, sound, torch } = dependencies;
  let record = readBeaconRecord(database);
  const store = createStore<BeaconState>(() => ({
    session: null,
    interruptedStartedAt: record?.startedAt ?? null,
  }));
  const whistle = createBeaconWhistle({
    audio,
    clock,
    sound,
    getWhistleId: () =>
      store.getState().session?.isPowerSavingEnabled ? 'alpine-distress' : 'rescue-whistle',
  });
  let torchLease: TorchLease | null = null;
  let releaseFunctions: (() => void)[] = [];

  function updateSession(changes: Partial<BeaconSession>): void {
    store.setState(({ session }) => ({ session: session && { ...session, ...changes } }));
  }

  function setLightEnabled(isEnabled: boolean): void {
    torchLease?.release();
    torchLease = null;
    battery.resetEstimate();
    const { session } = store.getState();
    if (!session || !isEnabled) {
      updateSession({ lightOutput: 'off' });
      return;
    }

    const pattern = session.isPowerSavingEnabled ? ALPINE_DISTRESS_PATTERN : MORSE_SOS_PATTERN;
    const startedAtMonotonicMs = clock.getMonotonicMs();
    updateSession({
      lightOutput: 'torch',
      lightPattern: pattern,
      patternStartedAtMonotonicMs: startedAtMonotonicMs,
    });
    torchLease = torch.acquireTorch({
      pattern,
      startedAtMonotonicMs,
      onStatus: (status) => updateSession({ lightOutput: status === 'running' ? 'torch' : 'screen' }),
      onTakeover: () => updateSession({ lightOutput: 'off' }),
    });
  }

  function setWhistleEnabled(isEnabled: boolean): void {
    battery.resetEstimate();
    if (isEnabled && store.getState().session) whistle.startWhistle();
    else whistle.stopWhistle();
  }

  function setBroadcastEnabled(isEnabled: boolean): void {
    if (isEnabled) broadcast.startBroadcast();
    else broadcast.stopBroadcast();
  }

  function setPowerSavingEnabled(isPowerSavingEnabled: boolean): void {
    updateSession({ isPowerSavingEnabled });
    setLightEnabled(torchLease !== null);
    if (isWhistlePlaying(sound.store.getState())) setWhistleEnabled(true);
  }

  function saveRecord(nextRecord: BeaconRecord): void {
    record = nextRecord;
    errorReporter.tryWrite('writeBeaconRecord', () => writeBeaconRecord(database, nextRecord));
  }

  /** Returns the handler of a switch: it applies the value, then saves it for a resumption. */
  function createSwitchHandler(
    name: keyof BeaconSwitches,
    applyValue: (isOn: boolean) => void,
  ): (isOn: boolean) => void {
    return (isOn) => {
      applyValue(isOn);
      if (record && store.getState().session) saveRecord({ ...record, [name]: isOn });
    };
  }

  /** An output that throws must not keep the others from changing. */
  function setOutputs({ isLightEnabled, isWhistleEnabled, isBroadcastEnabled }: Outputs): void {
    const changes = [
      () => setLightEnabled(isLightEnabled),
      () => setWhistleEnabled(isWhistleEnabled),
      () => setBroadcastEnabled(isBroadcastEnabled),
    ];
    for (const applyChange of changes) {
      try {
        applyChange();
      } catch (error) {
        errorReporter.logError('setOutputs', error);
      }
    }
  }

  function runBeacon(switches: BeaconSwitches): void {
    const { session, interruptedStartedAt } = store.getState();
    if (session) return;
    const startedAt = interruptedStartedAt ?? clock.getUnixMs();
    store.setState({
      interruptedStartedAt: null,
      session: {
        startedAt,
        lightOutput: 'off',
        lightPattern: MORSE_SOS_PATTERN,
        patternStartedAtMonotonicMs: clock.getMonotonicMs(),
        isPowerSavingEnabled: switches.isPowerSavingEnabled,
      },
    });
    light.stopLight();
    incident.openIncident();
    const lease = incident.acquireLease({ channel: 'beacon', onEnd: stopBeacon });
    releaseFunctions = [lease.release, display.acquireLock('awake'), battery.startMonitoring()];
    setOutputs({ ...switches, isBroadcastEnabled: true });
    screenReader.announceText(t('beacon.announcements.started'));
    saveRecord({ ...switches, startedAt });
  }

  function clearState(): void {
    store.setState({ session: null, interruptedStartedAt: null });
    record = null;
    errorReporter.tryWrite('deleteBeaconRecord', () => deleteBeaconRecord(database));
  }

  function stopBeacon(): void {
    if (!store.getState().session) return;
    setOutputs({ isLightEnabled: false, isWhistleEnabled: false, isBroadcastEnabled: false });
    releaseFunctions.forEach((release) => release());
    clearState();
    screenReader.announceText(t('beacon.announcements.stopped'));
  }

  incident.store.subscribe((state) => {
    if (record && !getOpenRevision(state)) clearState();
  });

  return {
    store,
    startBeacon: () => runBeacon(DEFAULT_SWITCHES),
    resumeBeacon: () => runBeacon(record ?? DEFAULT_SWITCHES),
    stopBeacon,
    dismissInterruptedBeacon: () => {
      if (!store.getState().session) clearState();
    },
    setLightEnabled: createSwitchHandler('isLightEnabled', setLightEnabled),
    setWhistleEnabled: createSwitchHandler('isWhistleEnabled', setWhistleEnabled),
    setBroadcastEnabled,
    setPowerSavingEnabled: createSwitchHandler('isPowerSavingEnabled', setPowerSavingEnabled),
  };
}
