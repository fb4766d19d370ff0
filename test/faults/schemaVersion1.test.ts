import { readFileSync } from 'node:fs';
import path from 'node:path';
import { wrapSqlJsDatabase } from '../../dev/fakes/createFakeDatabaseProvider';
import type { Database } from '../../src/ports/Database';
import { migrateDatabase } from '../../src/storage/migrateDatabase';
import { SCHEMA_VERSION_1 } from '../../src/storage/schema/version1';
import { advanceSeconds } from '../support/advanceSeconds';
import { createIncomingMessage } from '../support/createIncomingMessage';
import { createPhoneChain } from '../support/createTestPhone';
import { getInboxEntries } from '../support/phoneQueries';
import { getSqlJs } from '../support/sqlJs';

const DUMP_SQL = readFileSync(path.join(__dirname, 'schemaVersion1.sql'), 'utf8');
const OWN_MESSAGE_ID = '3fa0b6e9-b658-40c2-b1c7-97c1d43c9ae7';
const RECEIVED_MESSAGE_ID = '4203ab00-4437-4108-a341-3f4d638d0ac6';

function openDump() {
  return new (getSqlJs().Database)().run(DUMP_SQL);
}

function readSchema(database: Database) {
  return database
    .getRows<{ sql: string }>('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name')
    .map(({ sql }) => sql.replace(/\s+/g, ' '));
}

/** Launches the app on the dump, a minute after it was taken, linked to a peer with an empty database. */
async function launchOnDump() {
  jest.setSystemTime(new Date('2027-01-10T18:47:00Z'));
  const [phone, peer] = createPhoneChain(2, { volume: 1 });
  phone.hardware.databaseFile = openDump();
  phone.restartApp();
  await advanceSeconds(2);
  return { ...phone, peer };
}

describe('the dump', () => {
  it('has the schema that the first migration creates', () => {
    const database = wrapSqlJsDatabase(new (getSqlJs().Database)());

    migrateDatabase(database, [SCHEMA_VERSION_1]);

    expect(readSchema(database)).toEqual(readSchema(wrapSqlJsDatabase(openDump())));
  });

  it('has a row in every table', () => {
    const database = wrapSqlJsDatabase(openDump());

    const emptyTables = database
      .getRows<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'table'")
      .filter(({ name }) => database.getRows(`SELECT 1 FROM ${name}`).length === 0);

    expect(emptyTables).toEqual([]);
  });
});

describe('a launch on the dump', () => {
  it('opens the file without an error', async () => {
    const { hardware, services } = await launchOnDump();

    expect([services.storage.isPersistent(), hardware.loggedErrors]).toEqual([true, []]);
  });

  it('reads the settings', async () => {
    const { services } = await launchOnDump();

    expect(services.settings.store.getState()).toEqual({
      safetyAckAt: 1799606760000,
      noticeVersion: 1,
      accentHex: '#00E5FF',
      emergencyNumber: '1414',
      emergencyNumberCountryCode: 'CH',
      contactNumber: null,
      dismissedPermissions: [],
      senderTag: 'Trail2',
      meshEnabled: true,
      locationIncluded: true,
      homeLayout: ['sounds', 'strobe'],
      hiddenTileIds: ['marquee'],
    });
  });

  it('reads the entitlement', async () => {
    const { services } = await launchOnDump();

    expect(services.billing.store.getState().isPro).toBe(true);
  });

  it('reads the inbox', async () => {
    const { services } = await launchOnDump();

    expect(services.inbox.store.getState().entries).toMatchObject([
      { text: 'Injured', channel: 'mesh', sequence: 1, location: { lat: 46.55832, accuracyMeters: 8 } },
      { text: 'HELP AT CAMP 2', channel: 'acoustic', isRead: false, location: null },
      { text: 'Lost', channel: 'qr', senderTag: '山小屋', isRead: true, location: { lon: 7.83851 } },
    ]);
  });

  it('reads the seen ids', async () => {
    const { services } = await launchOnDump();
    services.database.run('DELETE FROM InboxMessage');
    services.inbox.resetState();

    const { outcome } = services.inbox.receiveMessage(createIncomingMessage({ id: 'scanned-1' }));

    expect(outcome).toBe('deleted');
  });

  it('reads the replies', async () => {
    const { services } = await launchOnDump();

    expect([OWN_MESSAGE_ID, RECEIVED_MESSAGE_ID].flatMap(services.replies.loadReplies)).toMatchObject([
      { senderTag: 'Hut', isOwn: false },
      { senderTag: 'Trail2', isOwn: true },
    ]);
  });

  it('reads the sent message', async () => {
    const { services } = await launchOnDump();

    expect(
      services.database.getRows('SELECT * FROM SentMessage WHERE id = ?', [OWN_MESSAGE_ID])[0],
    ).toMatchObject({
      channel: 'mesh',
      status: 'sent',
    });
  });

  it('reads the presets', async () => {
    const { services } = await launchOnDump();

    expect(services.presets.store.getState()).toMatchObject({
      lightPresets: [{ name: 'Night', colorHex: '#FF0000', rateHz: 2, mode: 'strobe' }],
      marqueePresets: [{ text: 'NEED WATER', speed: 4 }],
    });
  });

  it('reads the saved code', async () => {
    const { services } = await launchOnDump();

    expect(services.savedQrCodes.store.getState().codes).toMatchObject([
      { text: "Blood type O\nI'm allergic to penicillin" },
    ]);
  });

  it('reports the beacon as interrupted', async () => {
    const { services } = await launchOnDump();

    expect(services.beacon.store.getState().isInterrupted).toBe(true);
  });

  it('continues the incident when the beacon is resumed', async () => {
    const { peer, services } = await launchOnDump();

    services.beacon.resumeBeacon();
    await advanceSeconds(2);

    expect(getInboxEntries(peer).filter(({ senderTag }) => senderTag === 'Trail2')).toMatchObject([
      { id: OWN_MESSAGE_ID, kind: 'distress', startedAtSteadyMs: expect.closeTo(1799606763200, -4) },
    ]);
  });

  it('restores the volume from before the beacon', async () => {
    const { device } = await launchOnDump();

    expect(device.getState().volume).toBe(0.5);
  });

  it('relays the stored packet with its age', async () => {
    const { peer } = await launchOnDump();

    expect(getInboxEntries(peer)).toMatchObject([
      { id: RECEIVED_MESSAGE_ID, hops: 1, sentAtSteadyMs: expect.closeTo(1799606760220, -4) },
    ]);
  });

  it('signs "Safe" with the stored key', async () => {
    const { peer, services } = await launchOnDump();
    services.sender.sendMessage('mesh', 'SOS – need help');
    await advanceSeconds(1);

    services.sender.sendMessage('mesh', 'Safe');
    await advanceSeconds(1);

    expect(peer.services.inbox.getEntry(OWN_MESSAGE_ID)).toMatchObject({
      text: 'SOS – need help',
      kind: 'safe',
    });
  });
});
