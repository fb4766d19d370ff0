import type { Database } from '../ports/Database';
import { deleteRecoveryValue, readRecoveryValue, writeRecoveryValue } from './recoveryRepository';
import { runTransaction } from './runTransaction';

/** The user's switches on the beacon screen. A resumed beacon always broadcasts. */
export interface BeaconSwitches {
  isLightEnabled: boolean;
  isWhistleEnabled: boolean;
  isPowerSavingEnabled: boolean;
}

/** Exists while the beacon runs, so that the next launch can resume it. */
export interface BeaconRecord extends BeaconSwitches {
  startedAt: number;
}

export function readBeaconRecord(database: Database): BeaconRecord | null {
  const startedAt = readRecoveryValue(database, 'beaconStartedAt');
  if (startedAt === null) return null;
  return {
    startedAt,
    isLightEnabled: readRecoveryValue(database, 'beaconLight') !== 0,
    isWhistleEnabled: readRecoveryValue(database, 'beaconWhistle') !== 0,
    isPowerSavingEnabled: readRecoveryValue(database, 'beaconPowerSaving') === 1,
  };
}

export function writeBeaconRecord(database: Database, record: BeaconRecord): void {
  runTransaction(database, () => {
    writeRecoveryValue(database, 'beaconStartedAt', record.startedAt);
    writeRecoveryValue(database, 'beaconLight', Number(record.isLightEnabled));
    writeRecoveryValue(database, 'beaconWhistle', Number(record.isWhistleEnabled));
    writeRecoveryValue(database, 'beaconPowerSaving', Number(record.isPowerSavingEnabled));
  });
}

export function deleteBeaconRecord(database: Database): void {
  for (const key of ['beaconStartedAt', 'beaconLight', 'beaconWhistle', 'beaconPowerSaving'] as const) {
    deleteRecoveryValue(database, key);
  }
}
