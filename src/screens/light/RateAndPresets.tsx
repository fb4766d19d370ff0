import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { isFlashingMode, isRateAdjustable, isSaturatedRed, listRatesHz } from '../../core/signal/light';
import { joinDetails } from '../../i18n/joinDetails';
import { Callout } from '../../ui/Callout';
import { Section } from '../../ui/Section';
import { Slider } from '../../ui/Slider';
import { useTranslation } from '../../ui/useTranslation';
import { LockedRow } from '../shared/billing/LockedRow';
import { useProGate } from '../shared/billing/useProGate';
import { PresetList } from '../shared/signal/PresetList';
import { useServices } from '../shared/useServices';
import { ColorDot } from './ColorDot';
import { SavePresetSheet } from './SavePresetSheet';
import { useFormatRate } from './useFormatRate';
import type { LightSetup } from './useLightSetup';

export function RateAndPresets({
  settings,
  setRateHz,
  applyPreset,
}: Pick<LightSetup, 'settings' | 'setRateHz' | 'applyPreset'>): ReactNode {
  const { t } = useTranslation();
  const formatRate = useFormatRate();
  const { isPro } = useProGate();
  const { presets } = useServices();
  const lightPresets = useStore(presets.store, (state) => state.lightPresets);
  const [isSaving, setIsSaving] = useState(false);
  const { mode, colorHex, rateHz } = settings;

  if (!isPro) return <LockedRow icon={SlidersHorizontal} title={t('light.locked')} />;
  return (
    <>
      {isRateAdjustable(mode) && (
        <Section title={t('light.rate.title')} badge={formatRate(rateHz)} gap="none">
          <Slider
            label={t('light.rate.title')}
            steps={listRatesHz(colorHex)}
            value={rateHz}
            valueText={formatRate(rateHz)}
            onChange={setRateHz}
          />
          {isSaturatedRed(colorHex) && <Callout text={t('light.rate.redLimit')} />}
        </Section>
      )}
      <PresetList
        presets={lightPresets}
        describePreset={(preset) => ({
          title: preset.name,
          detail: joinDetails(
            t(`light.modes.${preset.mode}`),
            isRateAdjustable(preset.mode) && formatRate(preset.rateHz),
          ),
          trailing: <ColorDot colorHex={preset.colorHex} />,
        })}
        emptyText={t('light.presets.empty')}
        onSelect={applyPreset}
        onDelete={presets.deleteLightPreset}
        onSave={isFlashingMode(mode) ? () => setIsSaving(true) : undefined}
      />
      {isSaving && isFlashingMode(mode) && (
        <SavePresetSheet settings={{ mode, colorHex, rateHz }} onClose={() => setIsSaving(false)} />
      )}
    </>
  );
}
