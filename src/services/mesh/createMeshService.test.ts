import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { createMeshNetwork, launchPhone } from '../../../test/support/meshNetwork';
import { createPacket, encodeJson } from '../../../test/support/meshPackets';

function addAndroidPhone(inputs = {}) {
  return createMeshNetwork().addPhone('A', { platform: 'android', ...inputs });
}

describe('status', () => {
  it('is off until the notice is acknowledged', async () => {
    const phone = launchPhone(createTestHardware());

    await advanceSeconds(1);

    expect(phone.getMeshState().status).toBe('off');
  });

  it.each([
    ['searching', {}],
    ['permission-refused', { permissionAnswer: 'refused' }],
    ['bluetooth-off', { isBluetoothOn: false }],
    ['unsupported', { isMeshSupported: false }],
  ])('is %s with the device inputs %j', async (expectedStatus, inputs) => {
    const phone = await addAndroidPhone(inputs);

    expect(phone.getMeshState().status).toBe(expectedStatus);
  });

  it('counts peers and held packets while connected', async () => {
    const [phoneA, phoneB] = await createMeshNetwork().addChain('A', 'B', 'C');

    phoneA.sendMessage();
    await advanceSeconds(1);

    expect(phoneB.getMeshState()).toEqual({ status: 'connected', peerCount: 2, relayedMessageCount: 1 });
  });

  it('counts the held packets at launch', async () => {
    const [phoneA, phoneB] = await createMeshNetwork().addChain('A', 'B');
    phoneA.sendMessage();
    await advanceSeconds(1);

    expect(launchPhone(phoneB.hardware).getMeshState().relayedMessageCount).toBe(1);
  });
});

describe('switching the mesh', () => {
  it('off disconnects the peers', async () => {
    const [phoneA, phoneB] = await createMeshNetwork().addChain('A', 'B');

    phoneA.settings.updateSettings({ meshEnabled: false });

    expect([phoneA.getMeshState().status, phoneB.getMeshState().status]).toEqual(['off', 'searching']);
  });

  it('off ignores a frame that arrives late', async () => {
    const network = createMeshNetwork();
    const phone = await network.addPhone('B');
    phone.settings.updateSettings({ meshEnabled: false });

    network.bus.injectFrame({ senderId: 'A', receiverId: 'B', bytes: encodeJson(createPacket()) });

    expect(phone.getEntries()).toEqual([]);
  });

  it('off and on again reconnects', async () => {
    const [phoneA] = await createMeshNetwork().addChain('A', 'B');

    phoneA.settings.updateSettings({ meshEnabled: false });
    phoneA.settings.updateSettings({ meshEnabled: true });
    await advanceSeconds(0);

    expect(phoneA.getMeshState().status).toBe('connected');
  });

  it('off during the permission prompt leaves the radio stopped', async () => {
    const [phoneA, phoneB] = await createMeshNetwork().addChain('A', 'B');
    phoneA.settings.updateSettings({ meshEnabled: false });

    phoneA.settings.updateSettings({ meshEnabled: true });
    phoneA.settings.updateSettings({ meshEnabled: false });
    await advanceSeconds(1);

    expect(phoneB.getMeshState().peerCount).toBe(0);
  });
});

describe('permissions', () => {
  it('asks for nearby devices and notifications', async () => {
    const phone = await addAndroidPhone();

    expect(phone.hardware.device.getState().permissions).toMatchObject({
      nearby: 'granted',
      notifications: 'granted',
    });
  });

  it('does not ask again at launch after a refusal', async () => {
    const { hardware } = await addAndroidPhone({ permissionAnswer: 'refused' });
    const ports = hardware.createPorts();
    const requestPermission = jest.spyOn(ports.permissions, 'requestPermission');

    launchPhone({ ...hardware, createPorts: () => ports });
    await advanceSeconds(1);

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('a start that fails once', () => {
  async function createFailedPhone() {
    const phone = await addAndroidPhone();
    phone.settings.updateSettings({ meshEnabled: false });
    jest.spyOn(phone.ports.meshTransport, 'startMesh').mockRejectedValueOnce(new Error('radio error'));
    phone.settings.updateSettings({ meshEnabled: true });
    await advanceSeconds(0);
    return phone;
  }

  it('is reported', async () => {
    expect((await createFailedPhone()).getMeshState().status).toBe('failed');
  });

  it('is repeated by retryStart', async () => {
    const phone = await createFailedPhone();

    phone.mesh.retryStart();
    await advanceSeconds(0);

    expect(phone.getMeshState().status).toBe('searching');
  });

  it('is repeated on return to the foreground', async () => {
    const phone = await createFailedPhone();

    phone.hardware.device.setState({ appStatus: 'background' });
    phone.hardware.device.setState({ appStatus: 'active' });
    await advanceSeconds(0);

    expect(phone.getMeshState().status).toBe('searching');
  });
});

describe('resetState after erasing the tables', () => {
  const TABLES = ['StoredPacket', 'MessageKey', 'Reply', 'SentMessage', 'ClockCheckpoint'];

  async function createResetPhone() {
    const [phoneA, phoneB] = await createMeshNetwork().addChain('A', 'B');
    phoneA.sendMessage();
    phoneB.sendMessage();
    await advanceSeconds(2);
    phoneA.settings.updateSettings({ meshEnabled: false });
    for (const table of TABLES) phoneA.database.run(`DELETE FROM ${table}`);
    phoneA.mesh.resetState();
    phoneA.inbox.resetState();
    await advanceSeconds(120);
    return phoneA;
  }

  it('forgets the broadcast and the held packets', async () => {
    const phone = await createResetPhone();

    expect({ ...phone.getMeshState(), ...phone.getBroadcastState() }).toMatchObject({
      relayedMessageCount: 0,
      activeBroadcast: null,
      openMessages: [],
    });
  });

  it('writes nothing back', async () => {
    expect(TABLES.map((await createResetPhone()).countRows)).toEqual([0, 0, 0, 0, 0]);
  });
});
