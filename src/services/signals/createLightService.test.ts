import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { flushPromises } from '../../../test/support/advanceSeconds';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { startSignals } from '../../../test/support/startSignals';

const BOTH_OUTPUTS = { mode: 'strobe', isScreenEnabled: true, isTorchEnabled: true };
const TORCH_ONLY = { ...BOTH_OUTPUTS, isScreenEnabled: false };
const SCREEN_FALLBACK = { isScreenActive: true, isTorchActive: false, isTorchLost: true };

async function startLight(request, app = startSignals()) {
  app.light.acknowledgeFlashWarning();
  app.light.startLight(request);
  await flushPromises();
  return { ...app, getSession: () => app.light.store.getState().session };
}

describe('the flash warning', () => {
  it.each(['strobe', 'morse', 'steady'])('blocks %s until it is acknowledged', (mode) => {
    const { light } = startSignals();

    const result = light.startLight({ ...BOTH_OUTPUTS, mode });

    expect([result, light.store.getState().session]).toEqual(['warning-required', null]);
  });

  it('does not block constant light', () => {
    expect(startSignals().light.startLight({ ...BOTH_OUTPUTS, mode: 'torch' })).toBe('started');
  });

  it('returns at the next launch', async () => {
    const { hardware } = await startLight(BOTH_OUTPUTS);

    expect(startSignals(hardware).light.startLight(BOTH_OUTPUTS)).toBe('warning-required');
  });
});

describe('outputs', () => {
  it('drives the screen and the torch from one pattern and start time', async () => {
    const { device, getSession } = await startLight(BOTH_OUTPUTS);

    const { pattern, startedAtMonotonicMs } = getSession();

    expect(device.getState().torchPattern).toEqual({ durationsMs: pattern, startedAtMonotonicMs });
  });

  it.each([
    [BOTH_OUTPUTS, 'maximum'],
    [TORCH_ONLY, 'system'],
  ])('keeps the display awake for %j at %s brightness', async (request, brightness) => {
    const { device } = await startLight(request);

    expect(device.getState()).toMatchObject({ brightness, isKeptAwake: true });
  });

  it('uses the screen when no output is enabled', async () => {
    const { getSession } = await startLight({ ...TORCH_ONLY, isTorchEnabled: false });

    expect(getSession().isScreenActive).toBe(true);
  });

  it('limits saturated red to 3 Hz', async () => {
    const { getSession } = await startLight({ ...BOTH_OUTPUTS, colorHex: '#FF0000', rateHz: 12 });

    const { pattern, rateHz } = getSession();

    expect([rateHz, Math.round(pattern[0] + pattern[1])]).toEqual([3, 333]);
  });
});

describe('the screen fallback', () => {
  it('starts on a phone with no flash', async () => {
    const app = startSignals(createTestHardware({ hasTorch: false }));

    const { device, getSession } = await startLight(TORCH_ONLY, app);

    expect(getSession()).toMatchObject(SCREEN_FALLBACK);
    expect(device.getState().brightness).toBe('maximum');
  });

  it('starts when the camera was refused', async () => {
    const app = startSignals();
    setFakePermission(app.device, 'camera', 'refused');

    const { device, getSession } = await startLight(TORCH_ONLY, app);

    expect(getSession()).toMatchObject(SCREEN_FALLBACK);
    expect(device.getState().torchPattern).toBeNull();
  });

  it('starts when the torch adapter throws', async () => {
    const app = startSignals();
    app.ports.torch.playPattern = () => {
      throw new Error('camera is disabled');
    };

    const { getSession } = await startLight(TORCH_ONLY, app);

    expect(getSession()).toMatchObject(SCREEN_FALLBACK);
  });

  it('is announced when the platform withdraws the torch', async () => {
    const { device, getAnnouncements } = await startLight(TORCH_ONLY);

    device.setState({ isCameraOpen: true });

    expect(getAnnouncements()).toEqual([
      'The strobe is flashing.',
      'The camera flash is not available. The screen is lit instead.',
    ]);
  });

  it('ends when the torch recovers', async () => {
    const { device, getSession } = await startLight(TORCH_ONLY);
    device.setState({ isCameraOpen: true });

    device.setState({ isCameraOpen: false });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSession()).toMatchObject({ isScreenActive: false, isTorchActive: true, isTorchLost: false });
  });
});

describe('lifecycle', () => {
  it('restores the device when stopped in mid-flash', async () => {
    const { light, device } = await startLight(BOTH_OUTPUTS);
    await jest.advanceTimersByTimeAsync(20);

    light.stopLight();
    await flushPromises();

    expect(device.getState()).toMatchObject({ torchPattern: null, brightness: 'system', isKeptAwake: false });
  });

  it('plays the last of several quick starts', async () => {
    const { light, device } = await startLight(BOTH_OUTPUTS);

    for (const mode of ['morse', 'torch', 'steady']) light.startLight({ ...BOTH_OUTPUTS, mode });
    await flushPromises();

    expect(device.getState().torchPattern.durationsMs).toEqual([500, 500]);
  });

  it('leaves no lock after several quick starts and a stop', async () => {
    const { light, device } = await startLight(BOTH_OUTPUTS);

    for (const mode of ['morse', 'torch', 'steady']) light.startLight({ ...BOTH_OUTPUTS, mode });
    light.stopLight();
    await flushPromises();

    expect(device.getState()).toMatchObject({ torchPattern: null, brightness: 'system', isKeptAwake: false });
  });

  it('restores the brightness only while in the background', async () => {
    const { device } = await startLight(BOTH_OUTPUTS);
    const brightnessValues = [];

    for (const appStatus of ['background', 'active']) {
      device.setState({ appStatus });
      await flushPromises();
      brightnessValues.push(device.getState().brightness);
    }

    expect(brightnessValues).toEqual(['system', 'maximum']);
  });
});
