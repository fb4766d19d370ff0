import { getLastPlayedClip, playIntoMicrophone } from '../../../test/support/acousticChannel';
import { advanceSeconds, flushPromises } from '../../../test/support/advanceSeconds';
import { createBluetoothChain, createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import { createMeshNetwork } from '../../../test/support/meshNetwork';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { startBeacon } from '../../../test/support/startBeacon';
import { encodeTransmission } from '../../core/acoustic/encodeTransmission';
import { decodeTestFrame, encodeTestFrame, encodeTestQrContent } from '../../core/phoneTest/testSignal';
import { createPhoneTest } from './createPhoneTest';

const ANDROID = { platform: 'android' } as const;
const IPHONE = { platform: 'ios' } as const;
const PEER_CODE = encodeTestQrContent({ platform: 'android', testId: '0042' });
const NO_TRACES = { entries: [], alert: null, incident: null, storedPackets: [] };

function openTest({ services }: TestPhone) {
  const phoneTest = createPhoneTest(services);
  const closeTest = phoneTest.startTest();
  return { ...phoneTest, closeTest, getArrivals: (channel) => phoneTest.store.getState().arrivals[channel] };
}

async function startChain(...options) {
  const phones = createBluetoothChain(...options);
  await advanceSeconds(3);
  return phones;
}

function getTraces(phone: TestPhone) {
  const { alerts, database, incident } = phone.services;
  return {
    entries: getInboxEntries(phone),
    alert: alerts.store.getState().alert,
    incident: incident.store.getState().revision,
    storedPackets: database.getRows('SELECT 1 FROM StoredPacket'),
  };
}

describe('by radio', () => {
  it('shows an iPhone and an Android phone to each other, timed from the later opening', async () => {
    const [iphone, android] = await startChain(IPHONE, ANDROID);
    const iphoneTest = openTest(iphone);
    await advanceSeconds(31);

    const androidTest = openTest(android);
    await advanceSeconds(1);

    expect([iphoneTest.getArrivals('mesh'), androidTest.getArrivals('mesh')]).toEqual([
      [{ phoneName: `Android ${androidTest.signal.testId}`, durationSeconds: 1 }],
      [{ phoneName: `iPhone ${iphoneTest.signal.testId}`, durationSeconds: 1 }],
    ]);
  });

  it('lists each of two peers once', async () => {
    const tests = (await startChain(IPHONE, ANDROID, IPHONE)).map(openTest);

    await advanceSeconds(12);

    expect(tests[1].getArrivals('mesh')).toHaveLength(2);
  });

  it('does not count the time in which the mesh was off', async () => {
    const phones = await startChain(IPHONE, IPHONE);
    phones[0].services.settings.updateSettings({ meshEnabled: false });
    const [test] = phones.map(openTest);
    await advanceSeconds(60);

    phones[0].services.settings.updateSettings({ meshEnabled: true });
    await advanceSeconds(10);

    expect(test.getArrivals('mesh')[0].durationSeconds).toBeLessThanOrEqual(10);
  });

  it('leaves no entry, alert, incident or packet on any phone, inside the test or outside', async () => {
    const phones = await startChain(IPHONE, ANDROID, IPHONE);

    phones.slice(0, 2).forEach(openTest);
    await advanceSeconds(12);

    expect(phones.map(getTraces)).toEqual([NO_TRACES, NO_TRACES, NO_TRACES]);
  });

  it('is not relayed by a phone outside the test', async () => {
    const [first, , last] = await startChain(IPHONE, ANDROID, IPHONE);

    const tests = [first, last].map(openTest);
    await advanceSeconds(12);

    expect(tests.map((test) => test.getArrivals('mesh'))).toEqual([[], []]);
  });

  it('sends no test frame to release 0.1', async () => {
    const network = createMeshNetwork();
    const phone = createTestPhone({ phoneId: 'A', bus: network.bus });
    await flushPromises();
    openTest(phone);

    network.addScriptedPeer('released', 'A');
    await advanceSeconds(12);

    expect(phone.services.peerChannel.getPeers()).toMatchObject([{ frameFormat: 'json' }]);
    expect(network.sentFrames.filter(({ bytes }) => decodeTestFrame(bytes))).toEqual([]);
  });

  it('lists at most 20 phones', async () => {
    const [phone, peer] = await startChain(IPHONE, IPHONE);
    const test = openTest(phone);
    const [{ peerId }] = peer.services.peerChannel.getPeers();

    for (let testId = 1000; testId < 1030; testId++) {
      const frame = encodeTestFrame({ signal: { platform: 'ios', testId: String(testId) }, elapsedMs: 0 });
      void peer.services.peerChannel.sendFrame(peerId, frame);
    }
    await advanceSeconds(5);

    expect(test.getArrivals('mesh')).toHaveLength(20);
  });

  it('receives an SOS during the test', async () => {
    const [phone, sender] = await startChain(IPHONE, ANDROID);
    [phone, sender].forEach(openTest);

    sender.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(3);

    expect(getInboxEntries(phone)).toMatchObject([{ text: 'Injured' }]);
  });

  it('runs the platform transport only while the test is open', async () => {
    const [phone] = await startChain(IPHONE);
    const getStatus = () => phone.services.mesh.store.getState().platformStatus;

    const test = openTest(phone);
    await advanceSeconds(1);
    const statusWhileOpen = getStatus();
    test.closeTest();
    await advanceSeconds(1);

    expect([statusWhileOpen, getStatus()]).toEqual(['running', 'stopped']);
  });

  it.each([
    ['after the test is closed', (_phone, test) => test.closeTest()],
    ['in the background', (phone) => phone.device.setState({ appStatus: 'background' })],
  ])('sends nothing %s', async (_description, stopTest) => {
    const [phone, peer] = await startChain(ANDROID, ANDROID);
    const test = openTest(phone);
    await advanceSeconds(1);

    stopTest(phone, test);
    const peerTest = openTest(peer);
    await advanceSeconds(12);

    expect(peerTest.getArrivals('mesh')).toEqual([]);
  });
});

describe('by sound', () => {
  async function playTestSound() {
    const phone = createTestPhone(ANDROID);
    const test = openTest(phone);
    test.playSound();
    await advanceSeconds(1);
    return { phone, test, clip: getLastPlayedClip(phone) };
  }

  async function startListening() {
    const phone = createTestPhone();
    await phone.services.acousticListener.startListening();
    await flushPromises();
    return phone;
  }

  it('shows the playing phone and the time from its first tone', async () => {
    const player = await playTestSound();
    const phone = await startListening();
    const test = openTest(phone);

    playIntoMicrophone(phone, player.clip);

    expect(test.getArrivals('acoustic')).toEqual([
      { phoneName: `Android ${player.test.signal.testId}`, durationSeconds: 13 },
    ]);
  });

  it('leaves nothing on a phone that listens outside the test', async () => {
    const { clip } = await playTestSound();
    const phone = await startListening();

    playIntoMicrophone(phone, clip);

    expect(getTraces(phone)).toEqual(NO_TRACES);
  });

  it('receives a message during the test', async () => {
    const phone = await startListening();
    openTest(phone);

    playIntoMicrophone(phone, encodeTransmission('Lost'));

    expect(getInboxEntries(phone)).toMatchObject([{ text: 'Lost' }]);
  });

  it('stops after one transmission', async () => {
    const { phone } = await playTestSound();

    await advanceSeconds(12);

    expect(phone.device.getState().playbackTitle).toBeNull();
  });

  it('stops when the test is closed', async () => {
    const { phone, test } = await playTestSound();

    test.closeTest();
    await flushPromises();

    expect(phone.device.getState().playbackTitle).toBeNull();
  });

  it('does not play while the beacon whistles', async () => {
    const { phone, beacon } = await startBeacon();

    openTest(phone).playSound();
    await advanceSeconds(1);

    expect(beacon.store.getState().whistleStatus).toBe('playing');
  });

  it('releases the speaker to a beacon that starts', async () => {
    const { phone } = await playTestSound();

    phone.services.beacon.startBeacon();
    await advanceSeconds(1);

    expect(phone.services.beacon.store.getState().whistleStatus).toBe('playing');
  });
});

describe('by QR', () => {
  async function startScanning() {
    const phone = createTestPhone();
    const test = openTest(phone);
    await test.startScanning();
    return { phone, test };
  }

  it('shows the scanned phone and the time since the camera opened', async () => {
    const { test } = await startScanning();
    await advanceSeconds(2.5);

    test.handleScan(PEER_CODE);

    expect(test.getArrivals('qr')).toEqual([{ phoneName: 'Android 0042', durationSeconds: 3 }]);
  });

  it('returns to its own code after a scan', async () => {
    const { test } = await startScanning();

    test.handleScan(PEER_CODE);

    expect(test.store.getState().isScanning).toBe(false);
  });

  it('receives a message during the test', async () => {
    const { phone, test } = await startScanning();

    test.handleScan('SOS1|a1|Trail2|1718000000|Injured');

    expect(getInboxEntries(phone)).toMatchObject([{ text: 'Injured' }]);
  });

  it('is plain text on a phone outside the test', () => {
    const { qrScanner } = createTestPhone().services;

    qrScanner.handleScan(PEER_CODE);

    expect(qrScanner.store.getState().result).toEqual({ outcome: 'plain-text', text: PEER_CODE });
  });

  it('does not request the camera while the beacon has the torch', async () => {
    const { phone, getDevice } = await startBeacon();

    await openTest(phone).startScanning();

    expect(getDevice().permissions.camera).toBe('undetermined');
  });
});
