import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTranslation } from '../../ui/useTranslation';
import { LockedRow } from '../shared/billing/LockedRow';
import { useProGate } from '../shared/billing/useProGate';
import { PresetList } from '../shared/signal/PresetList';
import { useServices } from '../shared/useServices';
import type { MarqueeSetup } from './useMarqueeSetup';

export function MarqueePresets({
  message,
  speed,
  applyPreset,
  submitText,
}: Pick<MarqueeSetup, 'message' | 'speed' | 'applyPreset' | 'submitText'>): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useProGate();
  const { presets, toasts } = useServices();
  const marqueePresets = useStore(presets.store, (state) => state.marqueePresets);

  function savePreset(): void {
    const text = submitText();
    if (text === null || !presets.saveMarqueePreset({ text, speed }).isSaved) return;
    toasts.showToast({ tone: 'success', title: t('common.presets.saved') });
  }

  if (!isPro) return <LockedRow icon={Type} title={t('marquee.locked')} />;
  return (
    <PresetList
      presets={marqueePresets}
      describePreset={(preset) => ({
        title: preset.text,
        detail: t('marquee.speedValue', { speed: preset.speed }),
      })}
      emptyText={t('marquee.presetsEmpty')}
      onSelect={applyPreset}
      onDelete={presets.deleteMarqueePreset}
      onSave={message === 'custom' ? savePreset : undefined}
    />
  );
}
