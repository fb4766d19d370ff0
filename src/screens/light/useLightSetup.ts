import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import {
  LIGHT_MODES,
  type LightMode,
  type LightSettings,
  resolveLightSettings,
} from '../../core/signal/light';
import type { LightPreset } from '../../core/signal/presets';
import type { TorchAvailability } from '../../services/signals/createTorchService';
import { useProGate } from '../shared/billing/useProGate';
import { useServices } from '../shared/useServices';

export type LightOutput = 'screen' | 'torch' | 'both';

export interface LightSetup {
  settings: Required<LightSettings>;
  output: LightOutput;
  /** Why the camera flash cannot be used, or null. */
  torchProblem: Exclude<TorchAvailability, 'unknown' | 'available'> | null;
  setMode: (mode: LightMode) => void;
  setOutput: (output: LightOutput) => void;
  setColorHex: (colorHex: string) => void;
  setRateHz: (rateHz: number) => void;
  applyPreset: (preset: LightPreset) => void;
}

/** The choices on the Light screen. The mode is the route's parameter, and each mode keeps its own rate. */
export function useLightSetup(): LightSetup {
  const { toolSettings, torch } = useServices();
  const { isPro } = useProGate();
  const params = useLocalSearchParams();
  const mode = LIGHT_MODES.find((candidate) => candidate === params.mode) ?? 'morse';
  const [chosenOutput, setOutput] = useState<LightOutput>();
  const { lightColorHex: colorHex, lightRatesHz: ratesHz } = useStore(toolSettings.store);
  const availability = useStore(torch.store, (state) => state.availability);
  const torchProblem = availability === 'unknown' || availability === 'available' ? null : availability;
  // Constant light defaults to the torch alone, because a white screen would dazzle the user.
  const defaultOutput = mode === 'torch' ? 'torch' : 'both';

  useFocusEffect(useCallback(() => void torch.refreshAvailability(), [torch]));

  return {
    settings: resolveLightSettings(isPro ? { mode, colorHex, rateHz: ratesHz[mode] } : { mode }),
    output: torchProblem ? 'screen' : (chosenOutput ?? defaultOutput),
    torchProblem,
    setMode: (nextMode) => router.setParams({ mode: nextMode }),
    setOutput,
    setColorHex: (lightColorHex) => toolSettings.updateSettings({ lightColorHex }),
    setRateHz: (rateHz) => toolSettings.updateSettings({ lightRatesHz: { ...ratesHz, [mode]: rateHz } }),
    applyPreset: (preset) => {
      router.setParams({ mode: preset.mode });
      toolSettings.updateSettings({
        lightColorHex: preset.colorHex,
        lightRatesHz: { ...ratesHz, [preset.mode]: preset.rateHz },
      });
    },
  };
}
