import { wrapSqlJsDatabase } from '../../../dev/fakes/createFakeDatabaseProvider';
import { getSqlJs } from '../../../test/support/sqlJs';
import { readInboxPage } from '../inboxRepository';
import { migrateDatabase, MIGRATIONS } from '../migrateDatabase';
import { readReplies } from '../replyRepository';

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

it('keeps a reply of version 2, with an exact age', () => {
  const database = wrapSqlJsDatabase(new (getSqlJs().Database)());
  migrateDatabase(database, MIGRATIONS.slice(0, 2));
  database.run(
    `INSERT INTO Reply (id, replyTo, kind, createdAtSteadyMs, own, delivered) VALUES ('b', 'a', 'coming', 1000, 0, 0)`,
  );

  migrateDatabase(database);

  expect(readReplies(database, 'a')).toMatchObject([{ createdAtSteadyMs: 1000, isAgeLowerBound: false }]);
});
