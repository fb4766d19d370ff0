import type { Database } from '../ports/Database';

/** The user's beacon settings. The row exists while the beacon runs, so that the next launch can resume it. */
export interface BeaconConfiguration {
  isLightEnabled: boolean;
  isWhistleEnabled: boolean;
  isBroadcastEnabled: boolean;
  isPowerSavingEnabled: boolean;
}

export function readBeaconConfiguration(database: Database): BeaconConfiguration | null {
  const [row] = database.getRows<Record<keyof BeaconConfiguration, number>>(
    'SELECT * FROM BeaconConfiguration',
  );
  if (!row) return null;
  return {
    isLightEnabled: row.isLightEnabled === 1,
    isWhistleEnabled: row.isWhistleEnabled === 1,
    isBroadcastEnabled: row.isBroadcastEnabled === 1,
    isPowerSavingEnabled: row.isPowerSavingEnabled === 1,
  };
}

export function writeBeaconConfiguration(database: Database, configuration: BeaconConfiguration): void {
  const { isLightEnabled, isWhistleEnabled, isBroadcastEnabled, isPowerSavingEnabled } = configuration;
  database.run(
    `REPLACE INTO BeaconConfiguration (id, isLightEnabled, isWhistleEnabled, isBroadcastEnabled, isPowerSavingEnabled)
     VALUES (1, ?, ?, ?, ?)`,
    [isLightEnabled, isWhistleEnabled, isBroadcastEnabled, isPowerSavingEnabled].map(Number),
  );
}

export function deleteBeaconConfiguration(database: Database): void {
  database.run('DELETE FROM BeaconConfiguration');
}
