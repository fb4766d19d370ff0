import type { Translate } from '../../i18n/Translate';
import type { Database } from '../../ports/Database';
import type { Ports } from '../../ports/Ports';
import type { DisplayService } from '../createDisplayService';
import type { ErrorReporter } from '../createErrorReporter';
import type { PermissionService } from '../createPermissionService';
import type { ToastService } from '../createToastService';
import { type AudioService, createAudioService } from './createAudioService';
import { type BatteryService, createBatteryService } from './createBatteryService';
import { createLightService, type LightService } from './createLightService';
import { createMarqueeService, type MarqueeService } from './createMarqueeService';
import { createPresetService, type PresetService } from './createPresetService';
import { createSoundService, type SoundService } from './createSoundService';
import { createToolSettingsService, type ToolSettingsService } from './createToolSettingsService';
import { createTorchService, type TorchService } from './createTorchService';

export interface SignalServices {
  audio: AudioService;
  sound: SoundService;
  torch: TorchService;
  light: LightService;
  marquee: MarqueeService;
  battery: BatteryService;
  presets: PresetService;
  toolSettings: ToolSettingsService;
}

interface Dependencies {
  database: Database;
  display: DisplayService;
  errorReporter: ErrorReporter;
  permissions: PermissionService;
  ports: Pick<
    Ports,
    | 'appLifecycle'
    | 'audioOutput'
    | 'backgroundTimers'
    | 'battery'
    | 'clock'
    | 'haptics'
    | 'logger'
    | 'microphone'
    | 'randomSource'
    | 'screenReader'
    | 'systemVolume'
    | 'torch'
  >;
  t: Translate;
  toasts: ToastService;
}

export function createSignalServices(dependencies: Dependencies): SignalServices {
  const { database, display, errorReporter, permissions, ports, t, toasts } = dependencies;
  const audio = createAudioService({ database, display, errorReporter, ports });
  const torch = createTorchService({ permissions, ports, t, toasts });
  return {
    audio,
    sound: createSoundService({ audio, errorReporter, ports, t }),
    torch,
    light: createLightService({ display, ports, t, torch }),
    marquee: createMarqueeService({ display, ports, t }),
    battery: createBatteryService(ports),
    presets: createPresetService({ database, errorReporter, ports }),
    toolSettings: createToolSettingsService({ clock: ports.clock, database, errorReporter }),
  };
}
