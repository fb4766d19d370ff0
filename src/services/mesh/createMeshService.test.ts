import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createBluetoothChain, type TestPhone } from '../../../test/support/createTestPhone';
import { createPacket, encodeJson } from '../../../test/support/meshPackets';
import { getInboxEntries } from '../../../test/support/phoneQueries';

const ANDROID = { platform: 'android' } as const;

async function startChain(...options) {
  const phones = createBluetoothChain(...options);
  await advanceSeconds(3);
  return phones;
}

const getState = ({ services }: TestPhone) => services.mesh.store.getState();
const setMeshEnabled = ({ services }: TestPhone, meshEnabled) =>
  services.settings.updateSettings({ meshEnabled });

async function sendSos({ services }: TestPhone) {
  services.incident.openIncident();
  services.broadcast.startBroadcast();
  await advanceSeconds(3);
}

describe('status', () => {
  it.each([
    ['off', { isNoticeAcknowledged: false }],
    ['searching', {}],
    ['searching', { ...ANDROID, hasPlayServices: false }],
    ['permission-refused', { permissionAnswer: 'refused' }],
    ['bluetooth-off', { isBluetoothOn: false }],
    ['unsupported', { isMeshSupported: false }],
  ])('is %s with %j', async (expectedStatus, options) => {
    const [phone] = await startChain(options);

    expect(getState(phone).status).toBe(expectedStatus);
  });

  it('stays bluetooth-off while the platform transport runs without a peer', async () => {
    const [phone] = await startChain({ isBluetoothOn: false });

    await sendSos(phone);

    expect(getState(phone)).toMatchObject({ status: 'bluetooth-off', platformStatus: 'running' });
  });

  it('counts peers and relayed messages while connected', async () => {
    const [phoneA, phoneB] = await startChain({}, ANDROID, {});

    await sendSos(phoneA);

    expect(getState(phoneB)).toMatchObject({ status: 'connected', peerCount: 2, relayedMessageCount: 1 });
  });
});

describe('switching the mesh', () => {
  it('off disconnects the peers', async () => {
    const [phoneA, phoneB] = await startChain({}, {});

    setMeshEnabled(phoneA, false);
    await advanceSeconds(1);

    expect([getState(phoneA).status, getState(phoneB).status]).toEqual(['off', 'searching']);
  });

  it('off ignores a frame that arrives late', async () => {
    const [phone] = await startChain({});
    phone.services.mesh.acquirePlatformLease();
    setMeshEnabled(phone, false);

    phone.hardware.bus.injectFrame({ senderId: 'X', receiverId: 'A', bytes: encodeJson(createPacket()) });
    await advanceSeconds(1);

    expect(getInboxEntries(phone)).toEqual([]);
  });

  it('off and on again reconnects', async () => {
    const [phoneA] = await startChain({}, {});

    setMeshEnabled(phoneA, false);
    setMeshEnabled(phoneA, true);
    await advanceSeconds(3);

    expect(getState(phoneA).status).toBe('connected');
  });

  it('off during the permission prompt leaves the radio stopped', async () => {
    const [phone] = createBluetoothChain({});

    setMeshEnabled(phone, false);
    await advanceSeconds(1);

    expect(getState(phone).bluetoothStatus).toBe('stopped');
  });
});

describe('the platform transport', () => {
  it('runs only while the user sends', async () => {
    const [phone] = await startChain(ANDROID);
    const statuses = [getState(phone).platformStatus];

    await sendSos(phone);
    statuses.push(getState(phone).platformStatus);
    phone.services.broadcast.stopBroadcast();
    statuses.push(getState(phone).platformStatus);

    expect(statuses).toEqual(['stopped', 'running', 'stopped']);
  });

  it('adds no peer for a phone that Bluetooth links too', async () => {
    const [phoneA, phoneB] = await startChain({}, {});
    phoneB.services.mesh.acquirePlatformLease();

    await sendSos(phoneA);

    expect(getState(phoneA)).toMatchObject({ peerCount: 1, bluetoothPeerCount: 1, platformPeerCount: 1 });
  });

  it('carries the message when the Bluetooth link of the peer closes', async () => {
    const [phoneA, phoneB] = await startChain({}, {});
    [phoneA, phoneB].forEach(({ services }) => services.mesh.acquirePlatformLease());
    await advanceSeconds(1);

    phoneA.device.setState({ isBluetoothOn: false });
    await sendSos(phoneA);

    expect(getInboxEntries(phoneB)).toHaveLength(1);
  });

  it('sends JSON to a peer that sends no hello', async () => {
    const [phone] = await startChain({});
    const { bus } = phone.hardware;
    const texts = [];
    const releasedPhone = bus.createRadio('released');
    releasedPhone.subscribe(({ bytes }) => bytes && texts.push(new TextDecoder().decode(bytes)));
    releasedPhone.setPresence('ios');
    bus.setInRange('A', 'released', true);

    await sendSos(phone);

    expect(texts).toContainEqual(expect.stringContaining('"text":"SOS – need help"'));
  });
});

describe('permissions', () => {
  it('are requested for nearby devices and notifications', async () => {
    const [phone] = await startChain({});

    expect(phone.device.getState().permissions).toMatchObject({
      nearby: 'granted',
      notifications: 'granted',
    });
  });

  it('are requested again by a send after the system has reset them', async () => {
    const [phone] = await startChain(ANDROID);
    setFakePermission(phone.device, 'nearby', 'undetermined');
    await advanceSeconds(0);

    await sendSos(phone);

    expect(getState(phone).status).toBe('searching');
  });

  it('are not requested until a phone that launched in the background is on screen', async () => {
    const [phone] = await startChain({ ...ANDROID, appStatus: 'background' });
    const statusInBackground = phone.device.getState().permissions.nearby;

    phone.device.setState({ appStatus: 'active' });
    await advanceSeconds(0);

    expect([statusInBackground, phone.device.getState().permissions.nearby]).toEqual([
      'undetermined',
      'granted',
    ]);
  });
});

describe('a radio that cannot start', () => {
  async function createFailedPhone() {
    const [phone] = createBluetoothChain(ANDROID);
    const startRadio = jest
      .spyOn(phone.services.ports.bluetoothRadio, 'startRadio')
      .mockRejectedValue(new Error('radio error'));
    await advanceSeconds(0);
    return { phone, startRadio };
  }

  it('is reported as failed', async () => {
    expect(getState((await createFailedPhone()).phone).status).toBe('failed');
  });

  it('is retried at doubling intervals of at most 5 minutes', async () => {
    const { startRadio } = await createFailedPhone();
    await advanceSeconds(3600);
    startRadio.mockClear();

    await advanceSeconds(3600);

    expect(startRadio).toHaveBeenCalledTimes(12);
  });

  it.each([
    ['retryStart', ({ services }) => services.mesh.retryStart()],
    ['the first retry', () => advanceSeconds(4)],
    [
      'a return to the screen',
      ({ device }) => ['background', 'active'].forEach((appStatus) => device.setState({ appStatus })),
    ],
  ])('recovers after %s', async (_, triggerStart) => {
    const { phone, startRadio } = await createFailedPhone();
    startRadio.mockRestore();

    await triggerStart(phone);
    await advanceSeconds(0);

    expect(getState(phone).status).toBe('searching');
  });
});

describe('the advertised peer id', () => {
  async function countAdvertisedIds(phone: TestPhone) {
    const ids = new Set();
    phone.hardware.bluetoothMedium.subscribeToMessages(({ senderId, payload }) => {
      if (senderId === phone.hardware.phoneId && payload.advertisement)
        ids.add(payload.advertisement.serviceData.join());
    });
    await advanceSeconds(46 * 60);
    return ids.size;
  }

  it('changes every 15 minutes without peers or messages', async () => {
    const [phone] = await startChain(ANDROID);

    expect(await countAdvertisedIds(phone)).toBe(3);
  });

  it('stays the same once a sender has counted the phone', async () => {
    const [sender, phone] = await startChain({}, ANDROID);
    await sendSos(sender);
    setMeshEnabled(sender, false);

    expect(await countAdvertisedIds(phone)).toBe(1);
  });
});
