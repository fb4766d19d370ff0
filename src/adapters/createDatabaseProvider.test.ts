import { requireOptionalNativeModule } from 'expo';
import { openDatabaseSync } from 'expo-sqlite';
import { createDatabaseProvider } from './createDatabaseProvider';

jest.mock('expo', () => {
  const nativeModule = { excludeDirectory: jest.fn() };
  return { requireOptionalNativeModule: () => nativeModule };
});
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseSync: jest.fn(),
}));

const { excludeDirectory } = requireOptionalNativeModule('BackupExclusion');
const logger = { logError: jest.fn() };
const provider = createDatabaseProvider(logger);

beforeEach(() => jest.resetAllMocks());

it('excludes the database directory from backups', () => {
  provider.openFileDatabase();

  expect(excludeDirectory).toHaveBeenCalledWith('/Documents/SQLite');
});

it('logs a failed exclusion and still opens the file', () => {
  excludeDirectory.mockImplementation(() => {
    throw new Error('read-only');
  });

  provider.openFileDatabase();

  expect(logger.logError).toHaveBeenCalledWith('excludeFromBackup', new Error('read-only'));
  expect(openDatabaseSync).toHaveBeenCalledWith('beacon.db');
});

it('opens a separate in-memory database', () => {
  provider.openMemoryDatabase();

  expect(openDatabaseSync).toHaveBeenCalledWith(':memory:', { useNewConnection: true });
});
