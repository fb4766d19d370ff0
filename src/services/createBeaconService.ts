import { createStore, type StoreApi } from 'zustand/vanilla';
import { isSafeText, TEMPLATE_TEXTS } from '../core/message/templates';
import { ALPINE_DISTRESS_PATTERN, MORSE_SOS_PATTERN } from '../core/signal/distressPatterns';
import type { Pattern } from '../core/signal/pattern';
import { deleteRecoveryValue, readRecoveryValue, writeRecoveryValue } from '../storage/recoveryRepository';
import type { BaseServices } from './createBaseServices';
import { createBeaconWhistle, isWhistlePlaying } from './createBeaconWhistle';
import type { LocationService } from './location/createLocationService';
import type { ActiveBroadcast, BroadcastService, BroadcastState } from './mesh/BroadcastService';
import type { Sender } from './sending/createSender';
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
  /** Continues an interrupted beacon or broadcast if there is one. Does nothing while running. */
  startBeacon: () => void;
  stopBeacon: () => void;
  dismissInterruptedBeacon: () => void;
  setLightEnabled: (isEnabled: boolean) => void;
  setWhistleEnabled: (isEnabled: boolean) => void;
  setBroadcastEnabled: (isEnabled: boolean) => void;
  setPowerSavingEnabled: (isEnabled: boolean) => void;
}

interface Dependencies extends Pick<SignalServices, 'audio' | 'battery' | 'light' | 'sound' | 'torch'> {
  broadcast: BroadcastService;
  location: LocationService;
  sender: Sender;
}

export { isWhistlePlaying };

/** Whether the display itself is part of the signal: flashing, or dark to save battery. */
export function needsFullScreen({ lightOutput, isPowerSavingEnabled }: BeaconSession): boolean {
  return lightOutput === 'screen' || isPowerSavingEnabled;
}

/** Returns the user's own running call for help. */
export function getDistressBroadcast({ activeBroadcast }: BroadcastState): ActiveBroadcast | null {
  if (!activeBroadcast || activeBroadcast.isForwarded || isSafeText(activeBroadcast.text)) return null;
  return activeBroadcast;
}

export function createBeaconService(base: BaseServices, dependencies: Dependencies): BeaconService {
  const { database, display, errorReporter, t } = base;
  const { clock, screenReader } = base.ports;
  const { audio, battery, broadcast, light, location, sender, sound, torch } = dependencies;
  const store = createStore<BeaconState>(() => ({
    session: null,
    interruptedStartedAt: readRecoveryValue(database, 'beaconStartedAt'),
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
    const state = broadcast.store.getState();
    if (isEnabled === (getDistressBroadcast(state) !== null)) return;
    if (!isEnabled) broadcast.pauseBroadcast();
    else if (state.interruptedBroadcast) broadcast.resumeBroadcast();
    else sender.sendMessage('mesh', TEMPLATE_TEXTS.sos);
  }

  function setPowerSavingEnabled(isPowerSavingEnabled: boolean): void {
    updateSession({ isPowerSavingEnabled });
    setLightEnabled(torchLease !== null);
    if (isWhistlePlaying(sound.store.getState())) setWhistleEnabled(true);
  }

  /** An output that throws must not keep the others from changing. */
  function setAllOutputsEnabled(isEnabled: boolean): void {
    for (const setEnabled of [setLightEnabled, setWhistleEnabled, setBroadcastEnabled]) {
      try {
        setEnabled(isEnabled);
      } catch (error) {
        errorReporter.logError(`setAllOutputsEnabled(${String(isEnabled)})`, error);
      }
    }
  }

  function startBeacon(): void {
    const { session, interruptedStartedAt } = store.getState();
    if (session) return;
    const startedAt = interruptedStartedAt ?? clock.getTimeMs();
    store.setState({
      interruptedStartedAt: null,
      session: {
        startedAt,
        lightOutput: 'off',
        lightPattern: MORSE_SOS_PATTERN,
        patternStartedAtMonotonicMs: clock.getMonotonicMs(),
        isPowerSavingEnabled: false,
      },
    });
    light.stopLight();
    releaseFunctions = [display.acquireLock('awake'), battery.startMonitoring()];
    setAllOutputsEnabled(true);
    screenReader.announceText(t('beacon.announcements.started'));
    errorReporter.tryWrite('startBeacon', () => writeRecoveryValue(database, 'beaconStartedAt', startedAt));
    void requestLocationIfUndetermined();
  }

  /** The prompt comes after every output has started. */
  async function requestLocationIfUndetermined(): Promise<void> {
    if (!base.settings.store.getState().locationIncluded) return;
    if ((await base.permissions.refreshPermission('location')) === 'undetermined')
      await location.requestPermission();
  }

  function clearState(): void {
    broadcast.dismissInterruptedBroadcast();
    store.setState({ session: null, interruptedStartedAt: null });
    errorReporter.tryWrite('stopBeacon', () => deleteRecoveryValue(database, 'beaconStartedAt'));
  }

  function stopBeacon(): void {
    if (!store.getState().session) return;
    setAllOutputsEnabled(false);
    releaseFunctions.forEach((release) => release());
    clearState();
    screenReader.announceText(t('beacon.announcements.stopped'));
  }

  return {
    store,
    startBeacon,
    stopBeacon,
    dismissInterruptedBeacon: () => {
      if (!store.getState().session) clearState();
    },
    setLightEnabled,
    setWhistleEnabled,
    setBroadcastEnabled,
    setPowerSavingEnabled,
  };
}
