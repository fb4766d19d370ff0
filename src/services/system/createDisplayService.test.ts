import { createTestHardware } from '../../../test/support/createTestHardware';
import { createDisplayService } from './createDisplayService';

function createDisplay() {
  const hardware = createTestHardware();
  const ports = hardware.createPorts();
  async function getDevice() {
    await jest.advanceTimersByTimeAsync(0);
    return hardware.device.getState();
  }
  return { display: createDisplayService(ports), device: hardware.device, ports, getDevice };
}

it('stays awake until the last lock is released', async () => {
  const { display, getDevice } = createDisplay();
  const releaseFirst = display.acquireLock('awake');
  display.acquireLock('awake');

  releaseFirst();
  releaseFirst();

  expect((await getDevice()).isKeptAwake).toBe(true);
});

it('gives a bright lock precedence over a dim one', async () => {
  const { display, getDevice } = createDisplay();

  display.acquireLock('bright');
  display.acquireLock('dim');

  expect((await getDevice()).brightness).toBe('maximum');
});

it('restores everything after a lock that is released at once', async () => {
  const { display, getDevice } = createDisplay();

  display.acquireLock('bright')();

  expect(await getDevice()).toMatchObject({ brightness: 'system', isKeptAwake: false });
});

it('restores brightness while the app is in the background', async () => {
  const { display, device, getDevice } = createDisplay();
  display.acquireLock('bright');

  device.setState({ appStatus: 'background' });

  expect((await getDevice()).brightness).toBe('system');
});

it('raises brightness again in the foreground', async () => {
  const { display, device, getDevice } = createDisplay();
  display.acquireLock('bright');
  device.setState({ appStatus: 'background' });
  await getDevice();

  device.setState({ appStatus: 'active' });

  expect((await getDevice()).brightness).toBe('maximum');
});

it('keeps the screen awake when the brightness call fails', async () => {
  const { display, ports, getDevice } = createDisplay();
  ports.display.maximizeBrightness = () => Promise.reject(new Error('no activity'));

  display.acquireLock('bright');

  expect((await getDevice()).isKeptAwake).toBe(true);
});

it.each([
  ['transmitting', false],
  ['awake', true],
  ['bright', true],
])('with a sleep lock and a lock of level %s, sets keep-awake to %s', async (level, isKeptAwake) => {
  const { display, getDevice } = createDisplay();

  display.acquireLock(level);
  display.acquireLock('sleep');

  expect((await getDevice()).isKeptAwake).toBe(isKeptAwake);
});
