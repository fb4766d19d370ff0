import { eraseAllData } from '../../src/services/settings/eraseAllData';
import { advanceSeconds } from '../support/advanceSeconds';
import { createPhoneChain, createTestPhone, type TestPhone } from '../support/createTestPhone';
import { sendByMesh } from '../support/incidentPhones';
import { getInboxEntries } from '../support/phoneQueries';
import { getSqlJs } from '../support/sqlJs';

function exportBytes({ hardware }: TestPhone) {
  return Buffer.from(hardware.databaseFile.export());
}

describe('after "Delete all data" near a peer', () => {
  async function eraseAndRelink(sendPackets: (phone: TestPhone) => void) {
    const [phone] = createPhoneChain(2);
    phone.services.settings.updateSettings({ senderTag: 'Marmot7' });
    await advanceSeconds(1);
    sendPackets(phone);
    await advanceSeconds(5);
    eraseAllData(phone.services);
    await advanceSeconds(5);
    phone.services.settings.acknowledgeNotice();
    phone.services.mesh.acquirePlatformLease();
    await advanceSeconds(30);
    return phone;
  }

  it.each([
    ['a distress message', ({ services }) => services.sender.sendMessage('mesh', 'Lost')],
    ['"Safe"', ({ services }) => services.sender.sendMessage('mesh', 'Safe')],
    ['a reply', ({ services }) => services.replies.sendReply('message-1', 'coming')],
  ])('the sender tag of %s is not written to the database again', async (_description, sendPackets) => {
    const phone = await eraseAndRelink(sendPackets);

    expect([phone.services.mesh.store.getState().peerCount, exportBytes(phone).includes('Marmot7')]).toEqual([
      1,
      false,
    ]);
  });
});

describe('a flipped bit in a column name', () => {
  function launchWithFlippedBit(columnName: string) {
    const phone = createTestPhone();
    phone.services.sender.sendMessage('mesh', 'Lost');
    phone.services.database.execute('VACUUM');
    const bytes = exportBytes(phone);
    bytes[bytes.indexOf(columnName) + 2] ^= 1;
    phone.hardware.databaseFile = new (getSqlJs().Database)(new Uint8Array(bytes));
    phone.restartApp();
    return { phone, bytes };
  }

  it.each(['emergencyNumber', 'packetJson', 'firstSeenAt', 'sourcePeerId'])(
    'such as %s makes the app run in memory',
    (columnName) => {
      expect(launchWithFlippedBit(columnName).phone.services.storage.isPersistent()).toBe(false);
    },
  );

  it('leaves the file untouched', async () => {
    const { phone, bytes } = launchWithFlippedBit('packetJson');

    phone.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(1);

    expect(exportBytes(phone).equals(bytes)).toBe(true);
  });
});

it('opens a file whose cached schema checksum is damaged', () => {
  const phone = createTestPhone();
  phone.services.database.execute('PRAGMA application_id = 1');

  phone.restartApp();

  expect(phone.services.storage.isPersistent()).toBe(true);
});

it('runs in memory once it reads a damaged page of the stored packets', async () => {
  const phone = createTestPhone();
  const [{ rootpage }] = phone.services.database.getRows(
    `SELECT rootpage FROM sqlite_master WHERE name = 'StoredPacket'`,
  );
  phone.services.sender.sendMessage('mesh', 'Lost');
  const bytes = phone.hardware.databaseFile.export().fill(0xff, (rootpage - 1) * 4096, rootpage * 4096);
  phone.hardware.databaseFile = new (getSqlJs().Database)(bytes);

  phone.restartApp();
  await advanceSeconds(1);

  expect(phone.services.storage.isPersistent()).toBe(false);
});

describe('a packet that arrived while the disk was full', () => {
  /** The phone's own message is its first write after space is freed, and also writes the other packets. */
  async function receiveAndRestart(phone: TestPhone, sendPacket: () => void) {
    phone.device.setState({ isDiskFull: true });
    sendPacket();
    await advanceSeconds(3);
    phone.device.setState({ isDiskFull: false });
    phone.services.sender.sendMessage('mesh', 'Injured');
    phone.restartApp();
    await advanceSeconds(3);
  }

  it.each([
    ['Lost', 'distress'],
    ['Safe', 'safe'],
  ])('with the text %s has a %s entry after a restart', async (text, expectedKind) => {
    const [sender, helper] = createPhoneChain(2);

    await receiveAndRestart(helper, () => sender.services.sender.sendMessage('mesh', text));

    expect(getInboxEntries(helper)).toMatchObject([{ kind: expectedKind }]);
  });

  it('with a reply is shown after a restart', async () => {
    const [sender, helper] = createPhoneChain(2);
    const id = await sendByMesh(sender, 'Lost');

    await receiveAndRestart(sender, () => helper.services.replies.sendReply(id, 'coming'));

    expect(sender.services.replies.loadReplies(id)).toMatchObject([{ kind: 'coming' }]);
  });
});
