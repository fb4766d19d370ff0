// Version 1 stored each setting in a `RecoveryValue` row, and a missing row meant the default.
export const BEACON_MIGRATION = `
  CREATE TABLE BeaconConfiguration (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isLightEnabled INTEGER NOT NULL,
    isWhistleEnabled INTEGER NOT NULL,
    isBroadcastEnabled INTEGER NOT NULL,
    isPowerSavingEnabled INTEGER NOT NULL
  );
  INSERT INTO BeaconConfiguration
    SELECT
      1,
      COALESCE((SELECT value FROM RecoveryValue WHERE key = 'beaconLight'), 1),
      COALESCE((SELECT value FROM RecoveryValue WHERE key = 'beaconWhistle'), 1),
      1,
      COALESCE((SELECT value FROM RecoveryValue WHERE key = 'beaconPowerSaving'), 0)
    FROM RecoveryValue WHERE key = 'beaconStartedAt';
  DELETE FROM RecoveryValue
    WHERE key IN ('beaconStartedAt', 'beaconLight', 'beaconWhistle', 'beaconPowerSaving');
`;
