import { wrapSqlJsDatabase } from '../../dev/fakes/createFakeDatabaseProvider';
import { getSqlJs } from '../../test/support/sqlJs';
import { readBeaconConfiguration } from './beaconRepository';
import { migrateDatabase } from './migrateDatabase';
import { SCHEMA_VERSION_1 } from './schema/version1';

function migrateRecoveryValues(values) {
  const database = wrapSqlJsDatabase(new (getSqlJs().Database)());
  database.execute(`${SCHEMA_VERSION_1} PRAGMA user_version = 1;`);
  for (const row of Object.entries(values)) database.run('INSERT INTO RecoveryValue VALUES (?, ?)', row);
  migrateDatabase(database);
  return database;
}

it('migrates the settings of a version 1 beacon', () => {
  const database = migrateRecoveryValues({
    beaconStartedAt: 5,
    beaconLight: 0,
    beaconWhistle: 1,
    beaconPowerSaving: 1,
  });

  expect(readBeaconConfiguration(database)).toEqual({
    isLightEnabled: false,
    isWhistleEnabled: true,
    isBroadcastEnabled: true,
    isPowerSavingEnabled: true,
  });
});

it('migrates no configuration when no beacon was running', () => {
  expect(readBeaconConfiguration(migrateRecoveryValues({ volumePercentBeforeSignal: 50 }))).toBeNull();
});
