import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Pattern } from '../../core/signal/pattern';
import type { Translate } from '../../i18n/Translate';
import type { CancelTimer } from '../../ports/Clock';
import type { Ports } from '../../ports/Ports';
import type { ToastService } from '../feedback/createToastService';
import type { PermissionService } from '../system/createPermissionService';
import { createSerialQueue } from '../utilities/createSerialQueue';
import { createLeaseStack, type LeaseClient } from './createLeaseStack';

const START_RETRY_DELAY_MS = 5000;
const STOP_RETRY_DELAY_MS = 500;
const MAX_STOP_ATTEMPT_COUNT = 3;

export type TorchAvailability = 'unknown' | 'available' | 'no-flash' | 'camera-refused';

/** `unavailable`: `store` has the reason. `failed`: the platform refused or withdrew it; it is retried. */
export type TorchStatus = 'running' | 'unavailable' | 'failed';

export interface TorchClient extends LeaseClient {
  /** Null keeps the torch off. */
  pattern: Pattern | null;
  /** The time at which the pattern's first period began. */
  startedAtMonotonicMs: number;
  /** Reports the result of each start or resumption, and each later change, never synchronously. */
  onStatus: (status: TorchStatus) => void;
}

export interface TorchLease {
  /** Returns the torch to the last suspended lease, or switches it off. No callback follows. */
  release: () => void;
}

/** The one owner of the camera flash. It never shows a permission prompt. */
export interface TorchService {
  /** `unknown` until the first refresh or lease. */
  store: StoreApi<{ availability: TorchAvailability }>;
  refreshAvailability: () => Promise<TorchAvailability>;
  /** `createLeaseStack` decides which lease has the torch. */
  acquireTorch: (client: TorchClient) => TorchLease;
  /** Frees the camera for scanning: a lease that keeps the torch off. It also ends in the background. */
  pauseTorch: () => void;
  resumeTorch: () => void;
  /** Releases every lease. */
  resetState: () => void;
}

interface Dependencies {
  permissions: PermissionService;
  ports: Pick<Ports, 'appLifecycle' | 'clock' | 'logger' | 'torch'>;
  t: Translate;
  toasts: ToastService;
}

const PAUSE_CLIENT: TorchClient = {
  pattern: null,
  startedAtMonotonicMs: 0,
  onStatus: () => undefined,
  onTakeover: () => undefined,
};

interface Owner {
  client: TorchClient;
  status?: TorchStatus;
}

export function createTorchService({ permissions, ports, t, toasts }: Dependencies): TorchService {
  const { appLifecycle, clock, logger, torch } = ports;
  const store = createStore<{ availability: TorchAvailability }>(() => ({ availability: 'unknown' }));
  const enqueueTask = createSerialQueue(logger);
  let owner: Owner | null = null;
  let releasePause: (() => void) | null = null;
  /** True from an attempt to start until a successful stop. */
  let isStopNeeded = false;
  let stopAttemptCount = 0;
  let cancelRetry: CancelTimer | undefined;
  const leases = createLeaseStack<TorchClient>((client) => {
    owner = client && { client };
    enqueueUpdate();
  });

  async function refreshAvailability(): Promise<TorchAvailability> {
    try {
      const [hasTorch, cameraStatus] = await Promise.all([
        torch.hasTorch(),
        permissions.refreshPermission('camera'),
      ]);
      const availabilityWithTorch = cameraStatus === 'refused' ? 'camera-refused' : 'available';
      store.setState({ availability: hasTorch ? availabilityWithTorch : 'no-flash' });
    } catch (error) {
      logger.logError('hasTorch', error);
    }
    return store.getState().availability;
  }

  function scheduleRetry(delayMs: number): void {
    cancelRetry?.();
    cancelRetry = clock.startTimeout(enqueueUpdate, delayMs);
  }

  function reportStatus(reportedOwner: Owner, status: TorchStatus): void {
    if (owner !== reportedOwner) return;
    if (status === 'failed') scheduleRetry(START_RETRY_DELAY_MS);
    if (owner.status === status) return;
    owner.status = status;
    owner.client.onStatus(status);
  }

  async function stopPattern(): Promise<void> {
    if (!isStopNeeded) return;
    try {
      await torch.stopPattern();
      isStopNeeded = false;
    } catch (error) {
      logger.logError('stopTorchPattern', error);
      stopAttemptCount += 1;
      if (stopAttemptCount < MAX_STOP_ATTEMPT_COUNT) {
        scheduleRetry(STOP_RETRY_DELAY_MS);
        return;
      }
      toasts.showToast({
        tone: 'error',
        title: t('light.torchStopFailed'),
        detail: t('light.torchStopFailedDetail'),
      });
    }
  }

  async function playPattern(pattern: Pattern, { client, status }: Owner): Promise<TorchStatus> {
    isStopNeeded = true;
    stopAttemptCount = 0;
    try {
      await torch.playPattern(pattern, clock.getMonotonicMs() - client.startedAtMonotonicMs, {
        channelName: t('light.notification.channelName'),
        title: t('light.notification.title'),
        body: t('light.notification.body'),
      });
      return 'running';
    } catch (error) {
      if (status !== 'failed') logger.logError('playTorchPattern', error);
      // The previous owner's pattern may still be running.
      await stopPattern();
      return 'failed';
    }
  }

  /** Applies the current owner's pattern to the hardware, or switches the torch off without one. */
  async function updateTorch(): Promise<void> {
    cancelRetry?.();
    const startingOwner = owner;
    const pattern = startingOwner?.client.pattern;
    if (!pattern) return stopPattern();
    const availability = await refreshAvailability();
    if (owner !== startingOwner) return;
    if (availability === 'no-flash' || availability === 'camera-refused') {
      await stopPattern();
      reportStatus(startingOwner, 'unavailable');
      return;
    }
    reportStatus(startingOwner, await playPattern(pattern, startingOwner));
  }

  function enqueueUpdate(): void {
    enqueueTask('updateTorch', updateTorch);
  }

  function resumeTorch(): void {
    releasePause?.();
    releasePause = null;
  }

  torch.subscribeToFailure(() => {
    if (owner) reportStatus(owner, 'failed');
  });

  permissions.store.subscribe(({ camera }, previousState) => {
    if (owner && previousState.camera === 'refused' && camera !== 'refused') enqueueUpdate();
  });

  // In the background iOS switches the torch off, and the user may change the camera permission.
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'background') resumeTorch();
    if (appStatus !== 'active') return;
    if (owner) enqueueUpdate();
    else if (store.getState().availability !== 'unknown') void refreshAvailability();
  });

  return {
    store,
    refreshAvailability,
    acquireTorch: (client) => ({ release: leases.acquireLease(client) }),
    pauseTorch: () => {
      releasePause ??= leases.acquireLease(PAUSE_CLIENT);
    },
    resumeTorch,
    resetState: () => {
      resumeTorch();
      leases.releaseAllLeases();
    },
  };
}
