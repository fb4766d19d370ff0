import { SystemVolumeModule } from '../../modules/system-volume';
import type { SystemVolume } from '../ports/SystemVolume';

export function createSystemVolume(): SystemVolume {
  return {
    readVolume: async () => {
      const { isLoudspeaker, volume } = await SystemVolumeModule.readVolume();
      return { route: isLoudspeaker ? 'loudspeaker' : 'external', volume };
    },
    setVolume: (volume) => SystemVolumeModule.setVolume(volume),
  };
}
