import { IDLE_DEVICE_OUTPUTS, setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createPhoneChain, createTestPhone } from '../../../test/support/createTestPhone';
import { eraseAllData } from './eraseAllData';

const MARKER = 'PRIVATE';

/** Returns a phone with `MARKER` in each kind of user text, a peer, and several running signals. */
async function createUsedPhone() {
  const [phone, peer] = createPhoneChain(2);
  const { services } = phone;
  await services.billing.purchasePro();
  await services.location.requestPermission();
  services.settings.updateSettings({ senderTag: `${MARKER} tag`, emergencyNumber: '1414' });
  services.presets.saveLightPreset({ name: MARKER, colorHex: '#FFFFFF', rateHz: 2, mode: 'strobe' });
  services.presets.saveMarqueePreset({ text: MARKER, speed: 3 });
  services.savedQrCodes.saveCode(`${MARKER} code`);
  services.qrScanner.handleScan(`${MARKER} scan`);
  services.sender.draftStore.setState({ freeText: `${MARKER} draft` });
  services.sender.sendMessage('qr', `${MARKER} QR`);
  services.sender.sendMessage('mesh', `${MARKER} mesh`);
  services.beacon.startBeacon();
  services.sender.sendMessage('acoustic', `${MARKER} SOUND`);
  services.marquee.startMarquee({ text: MARKER, speed: 3 });
  peer.services.sender.sendMessage('mesh', `${MARKER} peer`);
  await jest.advanceTimersByTimeAsync(1000);
  const [entry] = services.database.getRows('SELECT id FROM InboxMessage');
  services.replies.sendReply(entry.id, 'coming');
  services.sender.forwardMessage('mesh', services.inbox.getEntry(entry.id));
  await jest.advanceTimersByTimeAsync(100);
  return phone;
}

function getNonEmptyTables({ services: { database } }) {
  return database
    .getRows("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(({ name }) => name)
    .filter((name) => database.getRows(`SELECT 1 FROM ${name}`).length > 0);
}

const readFileBytes = ({ hardware }) => Buffer.from(hardware.databaseFile.export());

/** Returns the state of every store of every service. */
function serializeStores({ services }) {
  const members = Object.values(services).flatMap((service) => Object.values(service));
  return JSON.stringify(members.filter((member) => member?.getState).map((store) => store.getState()));
}

it('leaves rows in SeenPacket only, also after pending timers have fired', async () => {
  const phone = await createUsedPhone();

  eraseAllData(phone.services);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getNonEmptyTables(phone)).toEqual(['SeenPacket']);
});

it('empties a table that a later schema adds', () => {
  const phone = createTestPhone();
  phone.services.database.execute("CREATE TABLE Note (text TEXT); INSERT INTO Note VALUES ('note')");

  eraseAllData(phone.services);

  expect(getNonEmptyTables(phone)).toEqual([]);
});

it('leaves no deleted text in the bytes of the database file', async () => {
  const phone = await createUsedPhone();
  expect(readFileBytes(phone).includes(MARKER)).toBe(true);
  phone.services.database.execute('PRAGMA secure_delete = OFF');

  eraseAllData(phone.services);

  expect(readFileBytes(phone).includes(MARKER)).toBe(false);
});

it('leaves no deleted text in the store of any service', async () => {
  const phone = await createUsedPhone();
  expect(serializeStores(phone)).toContain(MARKER);

  eraseAllData(phone.services);

  expect(serializeStores(phone)).not.toContain(MARKER);
});

it('returns every output of the phone to idle', async () => {
  const { device, services } = await createUsedPhone();

  eraseAllData(services);
  await jest.advanceTimersByTimeAsync(1000);

  // The one sound is that of the message that was received before the deletion.
  expect(device.getState()).toMatchObject({ ...IDLE_DEVICE_OUTPUTS, notificationSoundCount: 1, volume: 0.5 });
});

it('sends no further frame', async () => {
  const { hardware, services } = await createUsedPhone();
  const senderIds = [];

  eraseAllData(services);
  hardware.bus.subscribeToSentFrames(({ senderId }) => senderIds.push(senderId));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(senderIds).not.toContain('A');
});

it('closes the microphone', async () => {
  const { device, services } = createTestPhone();
  await services.acousticListener.startListening();
  await jest.advanceTimersByTimeAsync(0);

  eraseAllData(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState().isMicrophoneOpen).toBe(false);
});

it('stops the light and requires its warning again', () => {
  const { services } = createTestPhone();
  services.light.acknowledgeFlashWarning();
  services.light.startLight({ mode: 'strobe', isScreenEnabled: true, isTorchEnabled: false });

  eraseAllData(services);

  expect(services.light.store.getState()).toMatchObject({ session: null, isFlashWarningAcknowledged: false });
});

it('clears the location fix', async () => {
  const { services } = await createUsedPhone();
  await jest.advanceTimersByTimeAsync(5000);
  expect(services.location.store.getState().fix).not.toBeNull();

  eraseAllData(services);

  expect(services.location.store.getState().fix).toBeNull();
});

it('removes the notification of a received message', async () => {
  const { device, services } = createTestPhone({ platform: 'android', appStatus: 'background' });
  setFakePermission(device, 'notifications', 'granted');
  services.inbox.receiveMessage(createIncomingMessage());
  expect(device.getState().notificationTitle).not.toBeNull();

  eraseAllData(services);

  expect(device.getState().notificationTitle).toBeNull();
});

it('removes a toast that could undo a deletion', () => {
  const { services } = createTestPhone();
  services.toasts.showToast({
    tone: 'success',
    title: 'Deleted',
    action: { label: 'Undo', onPress: jest.fn() },
  });

  eraseAllData(services);

  expect(services.toasts.store.getState().toast).toBeNull();
});

it('clears the interrupted state of the beacon', () => {
  const phone = createTestPhone();
  phone.services.beacon.startBeacon();
  phone.restartApp();

  eraseAllData(phone.services);

  expect(phone.services.beacon.store.getState().isInterrupted).toBe(false);
  expect(phone.services.incident.store.getState().revision).toBeNull();
});

it('keeps the beacon running if the rows cannot be deleted', async () => {
  const { device, services } = await createUsedPhone();
  device.setState({ isDiskFull: true });

  const outcome = eraseAllData(services);

  expect(outcome).toBe('unchanged');
  expect(services.beacon.store.getState().plan).not.toBeNull();
});

it('reports a failed VACUUM and does not open the notice', () => {
  const { services } = createTestPhone();
  const execute = (sql) => {
    if (sql === 'VACUUM') throw new Error('database or disk is full');
    services.database.execute(sql);
  };

  const outcome = eraseAllData({ ...services, database: { ...services.database, execute } });

  expect(outcome).toBe('incomplete');
  expect(services.settings.store.getState().safetyAckAt).not.toBeNull();
});
