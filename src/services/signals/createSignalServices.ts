import type { BaseServices } from '../createBaseServices';
import { type AudioService, createAudioService } from './createAudioService';
import { type BatteryService, createBatteryService } from './createBatteryService';
import { createLightService, type LightService } from './createLightService';
import { createMarqueeService, type MarqueeService } from './createMarqueeService';
import { createPresetService, type PresetService } from './createPresetService';
import { createSoundService, type SoundService } from './createSoundService';
import { createTorchService, type TorchService } from './createTorchService';

export interface SignalServices {
  audio: AudioService;
  sound: SoundService;
  torch: TorchService;
  light: LightService;
  marquee: MarqueeService;
  battery: BatteryService;
  presets: PresetService;
}

export function createSignalServices(base: BaseServices): SignalServices {
  const audio = createAudioService(base);
  const torch = createTorchService(base);
  return {
    audio,
    sound: createSoundService(base, audio),
    torch,
    light: createLightService(base, torch),
    marquee: createMarqueeService(base),
    battery: createBatteryService(base.ports),
    presets: createPresetService(base),
  };
}
