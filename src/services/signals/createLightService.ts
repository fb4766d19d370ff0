import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getLightPattern,
  isFlashingMode,
  type LightSettings,
  resolveLightSettings,
} from '../../core/signal/light';
import type { Pattern } from '../../core/signal/pattern';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { DisplayService, ReleaseLock } from '../system/createDisplayService';
import type { TorchLease, TorchService } from './createTorchService';

export interface LightRequest extends LightSettings {
  /** With neither output enabled, the screen is used. */
  isScreenEnabled: boolean;
  isTorchEnabled: boolean;
}

export interface LightSession extends Required<LightSettings> {
  pattern: Pattern;
  startedAtMonotonicMs: number;
  isScreenActive: boolean;
  isTorchActive: boolean;
  /** The torch was requested but is unavailable, has failed or was taken over. The screen is then active. */
  isTorchLost: boolean;
}

export interface LightState {
  session: LightSession | null;
  /** Kept in memory only, so the warning returns at each launch. */
  isFlashWarningAcknowledged: boolean;
}

export interface LightService {
  store: StoreApi<LightState>;
  /** Replaces the current session. A flashing mode changes nothing until the warning is acknowledged. */
  startLight: (request: LightRequest) => 'started' | 'warning-required';
  stopLight: () => void;
  acknowledgeFlashWarning: () => void;
  resetState: () => void;
}

interface Dependencies {
  display: DisplayService;
  ports: Pick<Ports, 'clock' | 'screenReader'>;
  t: Translate;
  torch: TorchService;
}

export function createLightService({ display, ports, t, torch }: Dependencies): LightService {
  const { clock, screenReader } = ports;
  const store = createStore<LightState>(() => ({ session: null, isFlashWarningAcknowledged: false }));
  let torchLease: TorchLease | null = null;
  let releaseLock: ReleaseLock | null = null;

  function publishSession(session: LightSession | null): void {
    const releasePreviousLock = releaseLock;
    releaseLock = session && display.acquireLock(session.isScreenActive ? 'bright' : 'awake');
    releasePreviousLock?.();
    store.setState({ session });
  }

  function setTorchRunning(isRunning: boolean, isScreenEnabled: boolean): void {
    const { session } = store.getState();
    if (!session) return;
    const isScreenActive = isScreenEnabled || !isRunning;
    publishSession({ ...session, isScreenActive, isTorchActive: isRunning, isTorchLost: !isRunning });
    if (isScreenActive && !session.isScreenActive) {
      screenReader.announceText(t('light.announcements.screenFallback'));
    }
  }

  function releaseTorch(): void {
    torchLease?.release();
    torchLease = null;
  }

  function startLight({
    isScreenEnabled,
    isTorchEnabled,
    ...settings
  }: LightRequest): 'started' | 'warning-required' {
    if (isFlashingMode(settings.mode) && !store.getState().isFlashWarningAcknowledged) {
      return 'warning-required';
    }
    const timing = { pattern: getLightPattern(settings), startedAtMonotonicMs: clock.getMonotonicMs() };
    releaseTorch();
    if (isTorchEnabled) {
      torchLease = torch.acquireTorch({
        ...timing,
        onStatus: (status) => setTorchRunning(status === 'running', isScreenEnabled),
        onTakeover: () => setTorchRunning(false, isScreenEnabled),
      });
    }
    publishSession({
      ...resolveLightSettings(settings),
      ...timing,
      isScreenActive: isScreenEnabled || !isTorchEnabled,
      isTorchActive: false,
      isTorchLost: false,
    });
    screenReader.announceText(t(`light.announcements.${settings.mode}`));
    return 'started';
  }

  function stopLight(): void {
    if (!store.getState().session) return;
    releaseTorch();
    publishSession(null);
    screenReader.announceText(t('light.announcements.stopped'));
  }

  return {
    store,
    startLight,
    stopLight,
    acknowledgeFlashWarning: () => store.setState({ isFlashWarningAcknowledged: true }),
    resetState: () => {
      stopLight();
      store.setState(store.getInitialState());
    },
  };
}
