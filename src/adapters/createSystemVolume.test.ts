import { SystemVolumeModule } from '../../modules/system-volume';
import { createSystemVolume } from './createSystemVolume';

jest.mock('expo', () => ({ requireNativeModule: () => ({ readVolume: jest.fn() }) }));

it.each([
  [true, 'loudspeaker'],
  [false, 'external'],
])('maps isLoudspeaker %s to the route %s', async (isLoudspeaker, route) => {
  SystemVolumeModule.readVolume.mockResolvedValue({ isLoudspeaker, volume: 0.4 });

  await expect(createSystemVolume().readVolume()).resolves.toEqual({ route, volume: 0.4 });
});
