import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { flushPromises } from '../../../test/support/advanceSeconds';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { addLatency, startSignals } from '../../../test/support/startSignals';

function createClient(pattern = [200, 800]) {
  return { pattern, startedAtMonotonicMs: performance.now(), onStatus: jest.fn(), onTakeover: jest.fn() };
}

async function startTorch(app = startSignals()) {
  const client = createClient();
  const lease = app.torch.acquireTorch(client);
  await flushPromises();
  return { ...app, client, lease, getStatuses: () => client.onStatus.mock.calls.flat() };
}

describe('availability', () => {
  it('needs no permission prompt', async () => {
    const { device, getStatuses } = await startTorch();

    expect([getStatuses(), device.getState().permissions.camera]).toEqual([['running'], 'undetermined']);
  });

  it('is no-flash on a phone without one', async () => {
    const { torch, getStatuses } = await startTorch(startSignals(createTestHardware({ hasTorch: false })));

    expect([getStatuses(), torch.store.getState().availability]).toEqual([['unavailable'], 'no-flash']);
  });

  it('follows a permission that changed in the background', async () => {
    const { torch, device } = startSignals();
    await torch.refreshAvailability();

    device.setState({ appStatus: 'background' });
    setFakePermission(device, 'camera', 'refused');
    device.setState({ appStatus: 'active' });
    await flushPromises();

    expect(torch.store.getState().availability).toBe('camera-refused');
  });

  it('does not prevent an attempt when its query throws', async () => {
    const app = startSignals();
    app.ports.torch.hasTorch = () => Promise.reject(new Error('camera service is down'));

    const { getStatuses } = await startTorch(app);

    expect(getStatuses()).toEqual(['running']);
  });
});

describe('playing', () => {
  it('stays in phase with the start time despite a slow availability query', async () => {
    const app = startSignals();
    app.ports.torch.hasTorch = addLatency(app.ports.torch.hasTorch, 150);
    const { client, device } = await startTorch(app);

    await jest.advanceTimersByTimeAsync(150);

    expect(device.getState().torchPattern.startedAtMonotonicMs).toBe(client.startedAtMonotonicMs);
  });

  it('restarts in phase on return to the foreground', async () => {
    const { client, device } = await startTorch();
    device.setState({ appStatus: 'background', torchPattern: null });
    await jest.advanceTimersByTimeAsync(12_345);

    device.setState({ appStatus: 'active' });
    await flushPromises();

    expect(device.getState().torchPattern.startedAtMonotonicMs).toBe(client.startedAtMonotonicMs);
  });

  it('recovers once the camera releases the torch', async () => {
    const { device, getStatuses } = await startTorch();
    device.setState({ isCameraOpen: true });
    await jest.advanceTimersByTimeAsync(12_000);

    device.setState({ isCameraOpen: false });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getStatuses()).toEqual(['running', 'failed', 'running']);
  });

  it('calls onTakeover when another client acquires the torch', async () => {
    const { torch, client } = await startTorch();

    torch.acquireTorch(createClient());

    expect(client.onTakeover).toHaveBeenCalledTimes(1);
  });

  it('ignores the release of a lease that was taken over', async () => {
    const { torch, lease, device } = await startTorch();
    torch.acquireTorch(createClient([1000]));

    lease.release();
    await flushPromises();

    expect(device.getState().torchPattern.durationsMs).toEqual([1000]);
  });
});

describe('pauseTorch', () => {
  it('switches the torch off until resumeTorch', async () => {
    const { torch, device } = await startTorch();
    torch.pauseTorch();
    await flushPromises();
    const pausedPattern = device.getState().torchPattern;

    torch.resumeTorch();
    await flushPromises();

    expect([pausedPattern, device.getState().torchPattern.durationsMs]).toEqual([null, [200, 800]]);
  });

  it('ends in the background', async () => {
    const { torch, device } = await startTorch();
    torch.pauseTorch();
    await flushPromises();

    device.setState({ appStatus: 'background' });
    await flushPromises();

    expect(device.getState().torchPattern).not.toBeNull();
  });
});

describe('stopping', () => {
  it('leaves the torch off when the release precedes the end of a slow start', async () => {
    const app = startSignals();
    app.ports.torch.playPattern = addLatency(app.ports.torch.playPattern, 300);
    const { lease, device } = await startTorch(app);

    lease.release();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.getState().torchPattern).toBeNull();
  });

  it('cancels the retry of a failed start', async () => {
    const { lease, device } = await startTorch();
    device.setState({ isCameraOpen: true });

    lease.release();
    device.setState({ isCameraOpen: false });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.getState().torchPattern).toBeNull();
  });

  it('retries a stop that throws', async () => {
    const { lease, ports, device } = await startTorch();
    jest.spyOn(ports.torch, 'stopPattern').mockRejectedValueOnce(new Error('camera is busy'));

    lease.release();
    await jest.advanceTimersByTimeAsync(500);

    expect(device.getState().torchPattern).toBeNull();
  });

  it('shows an error toast when every stop throws', async () => {
    const { lease, ports, toasts } = await startTorch();
    ports.torch.stopPattern = () => Promise.reject(new Error('camera is busy'));

    lease.release();
    await jest.advanceTimersByTimeAsync(1000);

    expect(toasts.store.getState().toast.title).toBe('The camera flash may still be on');
  });
});
