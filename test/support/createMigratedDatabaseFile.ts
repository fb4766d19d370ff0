import { createFakeDatabaseProvider } from '../../dev/fakes/createFakeDatabaseProvider';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { openStorage } from '../../src/storage/openStorage';
import { getSqlJs } from './sqlJs';

let migratedBytes: Uint8Array | undefined;

function runMigrations() {
  const sqlJs = getSqlJs();
  const file = new sqlJs.Database();
  openStorage(createFakeDatabaseProvider({ sqlJs, file, device: createFakeDevice() }), {
    logError: (_operation, error) => {
      throw error;
    },
  });
  return file.export();
}

/** Returns the file that a first launch leaves. Copying it is many times faster than the migrations. */
export function createMigratedDatabaseFile() {
  migratedBytes ??= runMigrations();
  return new (getSqlJs().Database)(migratedBytes.slice());
}
