import type { Database } from '../../ports/Database';
import type { Ports } from '../../ports/Ports';
import type { VolumeReading } from '../../ports/SystemVolume';
import { deleteRecoveryValue, readRecoveryValue, writeRecoveryValue } from '../../storage/recoveryRepository';
import { createSerialQueue } from '../utilities/createSerialQueue';

const RECOVERY_KEY = 'volumePercentBeforeSignal';
const MIN_FULL_VOLUME = 0.95;

/** `external`: the sound is not on the loudspeaker. */
export type VolumeStatus = 'full' | 'low' | 'external';

/** `keep` neither raises nor restores. During a call, a change could reach the call's volume. */
export type VolumePolicy = 'raise' | 'keep' | 'restore';

export interface VolumeControl {
  /** Reads the route and the volume, applies the current policy and reports the result. */
  applyPolicy: () => void;
  /** `raise` acts once until this is called, so that the volume buttons keep working during a signal. */
  resetRaiseAttempt: () => void;
}

interface Dependencies {
  database: Database;
  ports: Pick<Ports, 'appLifecycle' | 'logger' | 'systemVolume'>;
  getPolicy: () => VolumePolicy;
  onStatus: (status: VolumeStatus) => void;
}

function getVolumeStatus({ route, volume }: VolumeReading): VolumeStatus {
  if (route === 'external') return 'external';
  return volume >= MIN_FULL_VOLUME ? 'full' : 'low';
}

export function createVolumeControl({ database, ports, getPolicy, onStatus }: Dependencies): VolumeControl {
  const { logger, systemVolume } = ports;
  const enqueueTask = createSerialQueue(logger);
  let savedPercent = readRecoveryValue(database, RECOVERY_KEY);
  let isRaiseAttempted = false;

  function savePercent(percent: number | null): void {
    savedPercent = percent;
    try {
      if (percent === null) deleteRecoveryValue(database, RECOVERY_KEY);
      else writeRecoveryValue(database, RECOVERY_KEY, percent);
    } catch (error) {
      // Only the restoration after a crash depends on the row.
      logger.logError('saveVolumePercent', error);
    }
  }

  async function raiseVolume({ volume }: VolumeReading): Promise<void> {
    if (isRaiseAttempted) return;
    isRaiseAttempted = true;
    if (volume === 1) return;
    if (savedPercent === null) savePercent(Math.round(volume * 100));
    await systemVolume.setVolume(1);
  }

  async function restoreVolume({ route, volume }: VolumeReading): Promise<void> {
    isRaiseAttempted = false;
    if (savedPercent === null) return;
    // This route has a volume of its own. The loudspeaker's is restored when it is the route again.
    if (route === 'external' && volume < MIN_FULL_VOLUME) return;
    if (volume > savedPercent / 100) await systemVolume.setVolume(savedPercent / 100);
    savePercent(null);
  }

  async function adjustVolume(): Promise<void> {
    const reading = await systemVolume.readVolume();
    const policy = getPolicy();
    if (policy === 'keep') return;
    if (policy === 'restore' || reading.route === 'external') await restoreVolume(reading);
    else await raiseVolume(reading);
  }

  async function reportStatus(): Promise<void> {
    onStatus(getVolumeStatus(await systemVolume.readVolume()));
  }

  function applyPolicy(): void {
    enqueueTask('adjustVolume', adjustVolume);
    enqueueTask('readVolume', reportStatus);
  }

  function applyPendingRestoration(): void {
    if (savedPercent !== null) applyPolicy();
  }

  applyPendingRestoration();
  ports.appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active') applyPendingRestoration();
  });

  return {
    applyPolicy,
    resetRaiseAttempt: () => {
      isRaiseAttempted = false;
    },
  };
}
