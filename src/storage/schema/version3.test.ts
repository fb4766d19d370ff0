import { wrapSqlJsDatabase } from '../../../dev/fakes/createFakeDatabaseProvider';
import { getSqlJs } from '../../../test/support/sqlJs';
import { readInboxPage } from '../inboxRepository';
import { migrateDatabase, MIGRATIONS } from '../migrateDatabase';

it('keeps a signed entry of version 2, with a confirmed location and an exact age', () => {
  const database = wrapSqlJsDatabase(new (getSqlJs().Database)());
  migrateDatabase(database, MIGRATIONS.slice(0, 2));
  database.run(
    `INSERT INTO InboxMessage (id, text, channel, hops, sequence, receivedAt, read, safe, lat, lon, accuracyMeters)
     VALUES ('a', 'Lost', 'mesh', 1, 2, 1000, 0, 0, 46.5, 7.8, 8)`,
  );

  migrateDatabase(database);

  const [{ text, isAgeLowerBound, location }] = readInboxPage(database, 10).entries;
  expect({ text, isAgeLowerBound, location }).toEqual({
    text: 'Lost',
    isAgeLowerBound: false,
    location: { lat: 46.5, lon: 7.8, accuracyMeters: 8, locatedAtSteadyMs: null },
  });
});
