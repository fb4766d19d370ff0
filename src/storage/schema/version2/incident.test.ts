import { readFileSync } from 'node:fs';
import path from 'node:path';
import { advanceSeconds } from '../../../../test/support/advanceSeconds';
import { createPhoneChain } from '../../../../test/support/createTestPhone';
import { getRevision, sendByMesh } from '../../../../test/support/incidentPhones';
import { createSignedPacket } from '../../../../test/support/meshPackets';
import { getSqlJs } from '../../../../test/support/sqlJs';

const DUMP_SQL = readFileSync(path.join(__dirname, '../../../../test/faults/schemaVersion1.sql'), 'utf8');
const OWN_ID = '3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7';
const SENT_AT_UNIX_MS = 1799606763200;

/** Returns the rows of a stopped version 1 message. */
function createMessageSql(keyIndex: number, text: string) {
  const packet = createSignedPacket({ text, sequence: 4 }, keyIndex);
  const keyHex = Buffer.alloc(32, keyIndex).toString('hex');
  const sql = `
    INSERT INTO MessageKey VALUES ('${packet.id}', X'${keyHex}', 1, 0);
    INSERT INTO SentMessage VALUES ('${packet.id}', '${text}', 'mesh', ${SENT_AT_UNIX_MS}, 'stopped');
    INSERT INTO StoredPacket VALUES ('${packet.id}', '${JSON.stringify(packet)}', ${SENT_AT_UNIX_MS}, 1);`;
  return { id: packet.id, sql };
}

async function launchOnDump(extraSql = '') {
  jest.setSystemTime(SENT_AT_UNIX_MS + 60_000);
  const [phone, peer] = createPhoneChain(2);
  phone.hardware.databaseFile = new (getSqlJs().Database)().run(DUMP_SQL + extraSql);
  phone.restartApp();
  await advanceSeconds(2);
  return { phone, peer };
}

it('opens the interrupted version 1 message as the incident', async () => {
  const { phone } = await launchOnDump();

  expect(phone.services.incident.store.getState()).toMatchObject({
    revision: {
      id: OWN_ID,
      senderTag: 'Trail2',
      startedAtSteadyMs: SENT_AT_UNIX_MS,
      location: { lat: 46.55832 },
    },
    isDelivered: true,
    isDismissed: false,
  });
});

it('marks a stopped version 1 message as dismissed', async () => {
  const { phone } = await launchOnDump('UPDATE MessageKey SET broadcasting = 0;');

  expect(phone.services.incident.store.getState().isDismissed).toBe(true);
});

it('removes the location of a version 1 message if location sharing is disabled', async () => {
  const { phone } = await launchOnDump('UPDATE Settings SET locationIncluded = 0;');

  expect(getRevision(phone).location).toBeNull();
});

it('closes every open version 1 message with one "Safe"', async () => {
  const messages = [createMessageSql(1, 'Lost'), createMessageSql(2, 'Injured')];
  const { phone, peer } = await launchOnDump(messages.map(({ sql }) => sql).join(''));

  await sendByMesh(phone, 'Safe');

  const kinds = [OWN_ID, ...messages.map(({ id }) => id)].map((id) => peer.services.inbox.getEntry(id)?.kind);
  expect(kinds).toEqual(['safe', 'safe', 'safe']);
});

it.each([
  ['missing', 'DELETE FROM StoredPacket;'],
  ['damaged', `UPDATE StoredPacket SET json = '{"v":1,';`],
])('keeps a version 1 key whose packet is %s', async (_name, sql) => {
  const { phone, peer } = await launchOnDump(sql);

  await sendByMesh(phone, 'Injured');

  expect(peer.services.inbox.getEntry(OWN_ID)).toMatchObject({ text: 'Injured' });
});

it('gives a version 1 reply the creation time of its packet', async () => {
  const { phone } = await launchOnDump(
    `UPDATE StoredPacket SET createdAtMs = 1799606764000 WHERE id LIKE 'ce6b%';`,
  );

  expect(phone.services.replies.loadReplies(OWN_ID)).toMatchObject([
    { kind: 'coming', createdAtSteadyMs: 1799606764000 },
  ]);
});
