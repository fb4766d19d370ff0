import { SystemVolumeModule } from '../../modules/system-volume';
import { createSystemVolume } from './createSystemVolume';

jest.mock('expo', () => ({
  requireNativeModule: () =>
    Object.assign(new globalThis.expo.NativeModule(), { readVolume: jest.fn(), setVolume: jest.fn() }),
}));

afterEach(() => jest.resetAllMocks());

it.each([
  [true, 'loudspeaker'],
  [false, 'external'],
])('maps isLoudspeaker %s to the route %s', async (isLoudspeaker, route) => {
  SystemVolumeModule.readVolume.mockResolvedValue({ isLoudspeaker, volume: 0.4 });

  await expect(createSystemVolume().readVolume()).resolves.toEqual({ route, volume: 0.4 });
});

it('sets the volume', async () => {
  await createSystemVolume().setVolume(0.75);

  expect(SystemVolumeModule.setVolume).toHaveBeenCalledWith(0.75);
});

it('rejects when the platform refuses the change', async () => {
  SystemVolumeModule.setVolume.mockRejectedValue(new Error('SecurityException'));

  await expect(createSystemVolume().setVolume(1)).rejects.toThrow('SecurityException');
});
