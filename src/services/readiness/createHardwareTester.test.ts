import { IDLE_DEVICE_OUTPUTS, setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createPhoneChain, createTestPhone } from '../../../test/support/createTestPhone';
import { createHardwareTester } from './createHardwareTester';

const TEST_IDS = ['torch', 'speaker', 'microphone'];

async function startTest(id, phone = createTestPhone()) {
  const tester = createHardwareTester(phone.services);
  await tester.startTest(id);
  await jest.advanceTimersByTimeAsync(100);
  return { ...phone, tester, getResult: () => tester.store.getState().results[id] };
}

it.each([
  ['torch', 'lit'],
  ['speaker', 'played'],
  ['microphone', 'silent'],
])('ends the %s test by itself', async (id, expectedResult) => {
  const { device, getResult } = await startTest(id);
  expect(device.getState()).not.toMatchObject(IDLE_DEVICE_OUTPUTS);

  await jest.advanceTimersByTimeAsync(5000);

  expect(getResult()).toBe(expectedResult);
  expect(device.getState()).toMatchObject(IDLE_DEVICE_OUTPUTS);
});

it.each(TEST_IDS)('ends the %s test when the app enters the background', async (id) => {
  const { device } = await startTest(id);

  device.setState({ appStatus: 'background' });
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState()).toMatchObject(IDLE_DEVICE_OUTPUTS);
});

it.each(TEST_IDS)('does not start the %s test while the beacon uses the device', async (id) => {
  const phone = createTestPhone();
  phone.services.beacon.startBeacon();

  const { device, getResult } = await startTest(id, phone);

  expect(getResult()).toBe('busy');
  expect(device.getState().playbackTitle).toBe('Rescue whistle');
  expect(device.getState().torchPattern.durationsMs).toHaveLength(18);
});

it.each(TEST_IDS)('does not stop a beacon that starts during the %s test', async (id) => {
  const { device, services } = await startTest(id);

  services.beacon.startBeacon();
  await jest.advanceTimersByTimeAsync(6000);

  expect(device.getState().playbackTitle).toBe('Rescue whistle');
  expect(device.getState().torchPattern.durationsMs).toHaveLength(18);
});

it.each(TEST_IDS)('sends no message to a peer during the %s test', async (id) => {
  const [phone, peer] = createPhoneChain(2);

  await startTest(id, phone);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(peer.services.mesh.store.getState()).toMatchObject({ peerCount: 1, relayedMessageCount: 0 });
});

it('does not raise the volume for the speaker test', async () => {
  const { device } = await startTest('speaker');

  await jest.advanceTimersByTimeAsync(1000);

  expect(device.getState()).toMatchObject({ playbackTitle: 'Playing a chime', volume: 0.5 });
});

it('reports the level of a sound at the microphone', async () => {
  const { hardware, tester } = await startTest('microphone');

  hardware.feedMicrophone(new Float32Array(4800).fill(0.01), 48_000);

  expect(tester.store.getState().level).toBeCloseTo(0.5);
});

it('passes the microphone test after a sound', async () => {
  const { getResult, hardware } = await startTest('microphone');

  hardware.feedMicrophone(new Float32Array(4800).fill(0.01), 48_000);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getResult()).toBe('heard');
});

it('does not open the microphone after a stop during the permission prompt', async () => {
  const { device, services } = createTestPhone();
  const tester = createHardwareTester(services);

  void tester.startTest('microphone');
  tester.stopTest();
  await jest.advanceTimersByTimeAsync(100);

  expect(device.getState().isMicrophoneOpen).toBe(false);
});

it.each([
  ['torch', 'no-flash', { hasTorch: false }],
  ['speaker', 'failed', { isCallActive: true }],
  ['microphone', 'microphone-refused', { permissionAnswer: 'refused' }],
])('ends the %s test with %s', async (id, expectedResult, inputs) => {
  const { getResult } = await startTest(id, createTestPhone(inputs));

  expect(getResult()).toBe(expectedResult);
});

it('names a refused camera as the cause of a failed torch test', async () => {
  const phone = createTestPhone();
  setFakePermission(phone.device, 'camera', 'refused');

  const { getResult } = await startTest('torch', phone);

  expect(getResult()).toBe('camera-refused');
});
