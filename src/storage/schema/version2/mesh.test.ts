import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { wrapSqlJsDatabase } from '../../../../dev/fakes/createFakeDatabaseProvider';
import { getSqlJs } from '../../../../test/support/sqlJs';
import { migrateDatabase } from '../../migrateDatabase';
import { isOwnPacketId, readStoredPackets } from '../../storedPacketRepository';

const DUMP_SQL = readFileSync(join(__dirname, '../../../../test/faults/schemaVersion1.sql'), 'utf8');

function migrateDump(sql = '') {
  const database = wrapSqlJsDatabase(new (getSqlJs().Database)().run(DUMP_SQL + sql));
  migrateDatabase(database);
  return { database, packets: readStoredPackets(database, '', 100) };
}

it("keeps every stored packet, and sets isOffered on all but the user's distress message", () => {
  expect(
    migrateDump().packets.map(({ packet, isOwn, isOffered }) => [packet.text, isOwn, isOffered]),
  ).toEqual([
    ['SOS – need help', true, false],
    ['Injured', false, true],
    ["I'm coming", false, true],
    ["I'm coming", true, true],
  ]);
});

it("marks the ids of the user's packets", () => {
  const { database, packets } = migrateDump();

  expect(packets.map(({ packet }) => isOwnPacketId(database, packet.id))).toEqual([true, false, false, true]);
});

it.each([
  ['is not JSON', `'{"v":1,'`],
  ['has a damaged field name', `replace(json, '"ttl"', '"ttm"')`],
])('skips a row that %s', (_description, jsonSql) => {
  expect(migrateDump(`UPDATE StoredPacket SET json = ${jsonSql} WHERE own = 1`).packets).toHaveLength(2);
});
