import { MORSE_SOS_PATTERN } from '../../src/core/signal/distressPatterns';
import { createServices } from '../../src/services/createServices';
import { eraseAllData } from '../../src/services/settings/eraseAllData';
import { advanceSeconds } from '../support/advanceSeconds';
import { createIncomingMessage } from '../support/createIncomingMessage';
import { createPhoneChain, createTestPhone, type TestPhone } from '../support/createTestPhone';
import { getInboxEntries, getSystemEvents } from '../support/phoneQueries';
import { getSqlJs } from '../support/sqlJs';

const PAGE_BYTE_COUNT = 4096;

function createUsedPhone() {
  const phone = createTestPhone();
  phone.services.inbox.receiveMessage(createIncomingMessage());
  phone.services.sender.sendMessage('mesh', 'Lost');
  return phone;
}

function createFileBytes(sql = '') {
  return createUsedPhone().hardware.databaseFile.run(sql).export();
}

/** Overwrites the root page of the table or index `name`. */
function createDamagedBytes(name: string) {
  const { hardware, services } = createUsedPhone();
  const [{ rootpage }] = services.database.getRows('SELECT rootpage FROM sqlite_master WHERE name = ?', [
    name,
  ]);
  return hardware.databaseFile
    .export()
    .fill(0xff, (rootpage - 1) * PAGE_BYTE_COUNT, rootpage * PAGE_BYTE_COUNT);
}

function replaceFile({ hardware }: TestPhone, bytes: Uint8Array) {
  hardware.databaseFile = new (getSqlJs().Database)(bytes.slice());
}

/** Launches with a passing integrity check, as when the damage occurs after it. */
function restartWithoutCheck(phone: TestPhone) {
  const ports = phone.hardware.createPorts();
  const file = ports.databaseProvider.openFileDatabase();
  const getRows = (sql, parameters) =>
    sql.includes('quick_check') ? [{ quick_check: 'ok' }] : file.getRows(sql, parameters);
  const databaseProvider = { ...ports.databaseProvider, openFileDatabase: () => ({ ...file, getRows }) };
  phone.services = createServices({ ...ports, databaseProvider });
  phone.services.mesh.acquirePlatformLease();
}

/** Returns a phone that was launched after `applyFault`, and a peer without a fault. */
async function launchAfter(
  applyFault: (phone: TestPhone) => void,
  restartApp = (phone) => phone.restartApp(),
) {
  const [phone, peer] = createPhoneChain(2);
  applyFault(phone);
  restartApp(phone);
  phone.services.settings.acknowledgeNotice();
  await advanceSeconds(1);
  return { ...phone, peer };
}

const getToast = ({ services }: TestPhone) => services.toasts.store.getState().toast;
const fillDisk = ({ device }: TestPhone) => device.setState({ isDiskFull: true });

const EXPORTABLE_FILES: [string, () => Uint8Array][] = [
  ['a damaged page', () => createDamagedBytes('SavedQr')],
  ['a newer schema version', () => createFileBytes('PRAGMA user_version = 999')],
];
/** sql.js exports through SQLite's backup API, which cannot read these. */
const UNEXPORTABLE_FILES: [string, () => Uint8Array][] = [
  ['garbage bytes', () => new Uint8Array(3 * PAGE_BYTE_COUNT).map((_, index) => index * 37)],
  ['a missing end', () => createFileBytes().slice(0, 2.5 * PAGE_BYTE_COUNT)],
];
const UNREADABLE_FILES = [...EXPORTABLE_FILES, ...UNEXPORTABLE_FILES];

describe.each<[string, (phone: TestPhone) => void]>([
  ['a full disk', fillDisk],
  [
    'a full disk at the first launch',
    ({ hardware }) => {
      hardware.eraseDatabaseFile();
      hardware.databaseFile.run('PRAGMA max_page_count = 2');
    },
  ],
  ...UNREADABLE_FILES.map(([name, createBytes]) => [name, (phone) => replaceFile(phone, createBytes())]),
])('with %s', (_name, applyFault) => {
  it('runs the light', async () => {
    const { device, services } = await launchAfter(applyFault);

    services.light.startLight({ mode: 'torch', isScreenEnabled: true, isTorchEnabled: true });
    await advanceSeconds(1);

    expect(device.getState()).toMatchObject({ brightness: 'maximum', torchPattern: expect.any(Object) });
  });

  it('plays a sound', async () => {
    const { device, services } = await launchAfter(applyFault);

    services.sound.startSound({ kind: 'sound', id: 'personal-alarm' });
    await advanceSeconds(1);

    expect(device.getState()).toMatchObject({ playbackTitle: 'Personal alarm', volume: 1 });
  });

  it('runs every output of the beacon', async () => {
    const { device, peer, services } = await launchAfter(applyFault);

    services.beacon.startBeacon();
    await advanceSeconds(1);

    expect({ ...device.getState(), peerEntries: getInboxEntries(peer) }).toMatchObject({
      torchPattern: { durationsMs: MORSE_SOS_PATTERN },
      playbackTitle: 'Rescue whistle',
      peerEntries: [{ text: 'SOS – need help' }],
    });
  });
});

describe('an unreadable file', () => {
  async function useApp(applyFault: (phone: TestPhone) => void) {
    const phone = await launchAfter(applyFault);
    phone.services.beacon.startBeacon();
    await advanceSeconds(61);
    eraseAllData(phone.services);
    return phone;
  }

  it.each(UNREADABLE_FILES)('with %s is reported as not persistent', async (_name, createBytes) => {
    const { services } = await launchAfter((phone) => replaceFile(phone, createBytes()));

    expect(services.storage.isPersistent()).toBe(false);
  });

  it.each(EXPORTABLE_FILES)('with %s keeps its bytes', async (_name, createBytes) => {
    const bytes = createBytes();

    const { hardware } = await useApp((phone) => replaceFile(phone, bytes));

    expect(Buffer.compare(hardware.databaseFile.export(), bytes)).toBe(0);
  });

  it.each(UNEXPORTABLE_FILES)(
    'with %s gets no statement but the read-only check',
    async (_name, createBytes) => {
      let spies: jest.SpyInstance[] = [];

      await useApp((phone) => {
        replaceFile(phone, createBytes());
        spies = (['exec', 'run', 'prepare'] as const).map((name) =>
          jest.spyOn(phone.hardware.databaseFile, name),
        );
      });

      expect(spies.flatMap(({ mock }) => mock.calls.map(([sql]) => sql))).toEqual([
        expect.stringMatching(/^\s*SELECT quick_check /),
      ]);
    },
  );
});

describe('a full disk', () => {
  async function receiveDistressMessage() {
    const phone = await launchAfter(fillDisk);
    await phone.peer.services.location.requestPermission();
    await advanceSeconds(1);
    phone.peer.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(21);
    return phone;
  }

  it('is reported to the user', async () => {
    expect(getToast(await launchAfter(fillDisk))?.title).toBe('Could not save');
  });

  it('does not hide a distress message', async () => {
    expect(getInboxEntries(await receiveDistressMessage())[0]).toMatchObject({
      text: 'Injured',
      location: { lat: 46.55832, lon: 7.83521 },
    });
  });

  it('vibrates once for a distress message, however often it repeats', async () => {
    expect(getSystemEvents(await receiveDistressMessage(), 'haptic')).toHaveLength(1);
  });
});

describe('damage that occurs after the integrity check', () => {
  const launchWithDamage = (name: string) =>
    launchAfter((phone) => replaceFile(phone, createDamagedBytes(name)), restartWithoutCheck);

  it.each([
    'Settings',
    'Entitlement',
    'RecoveryValue',
    'InboxMessage',
    'SeenPacket',
    'SentMessage',
    'StoredPacket',
    'Incident',
    'ClockCheckpoint',
    'LightPreset',
    'SavedQr',
    'sqlite_autoindex_InboxMessage_1',
    'sqlite_autoindex_StoredPacket_1',
  ])('to %s does not block the reception of a distress message', async (name) => {
    const phone = await launchWithDamage(name);

    phone.peer.services.sender.sendMessage('mesh', 'Trapped');
    await advanceSeconds(11);

    expect(getInboxEntries(phone)[0].text).toBe('Trapped');
  });

  it('keeps a distress message that arrived earlier', async () => {
    const phone = await launchWithDamage('ReplyTarget');
    phone.peer.services.sender.sendMessage('mesh', 'Trapped');
    await advanceSeconds(1);

    phone.services.replies.loadReplies('message-1');
    await advanceSeconds(1);

    expect(getInboxEntries(phone)).toMatchObject([{ text: 'Trapped' }, { text: 'Injured' }]);
  });

  it('is reported with a toast', async () => {
    const phone = await launchWithDamage('Reply');

    phone.services.replies.sendReply('message-1', 'coming');
    await advanceSeconds(1);

    expect(getToast(phone)?.title).toBe('Saved data could not be opened');
  });

  it('is reported as not persistent', async () => {
    const { services } = await launchWithDamage('ReplyTarget');

    services.replies.loadReplies('message-1');

    expect(services.storage.isPersistent()).toBe(false);
  });

  it('prevents a deletion of all data from reporting success', async () => {
    const { services } = await launchWithDamage('Reply');

    expect(eraseAllData(services)).toBe('unchanged');
  });
});

describe('a damaged JSON column', () => {
  const launchWithRows = (sql: string) => launchAfter((phone) => replaceFile(phone, createFileBytes(sql)));

  it('of the tile layout affects no other setting', async () => {
    const { services } = await launchWithRows(
      `UPDATE Settings SET homeLayout = '["qr', senderTag = 'Trail2'`,
    );

    expect(services.settings.store.getState()).toMatchObject({ homeLayout: [], senderTag: 'Trail2' });
  });

  it('of a stored packet leaves the inbox readable', async () => {
    const phone = await launchWithRows(`UPDATE StoredPacket SET json = '{"v":1,'`);

    expect(getInboxEntries(phone)).toMatchObject([{ text: 'Injured' }]);
  });
});
