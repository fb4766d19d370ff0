import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useState } from 'react';
import { LIGHT_MODES } from '../../core/signal/light';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';
import { ColorSection } from './ColorSection';
import { LowBatteryHint } from './LowBatteryHint';
import { ModeCard } from './ModeCard';
import { OutputRows } from './OutputRows';
import { RateAndPresets } from './RateAndPresets';
import { useLightSetup } from './useLightSetup';

export function LightScreen(): ReactNode {
  const { t } = useTranslation();
  const { light } = useServices();
  const setup = useLightSetup();
  const { settings, output } = setup;
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  // A signal screen that throws in its first render has no cleanup of its own, but unmounts this screen.
  useEffect(() => light.stopLight, [light]);

  function startLight(): void {
    const result = light.startLight({
      ...settings,
      isScreenEnabled: output !== 'torch',
      isTorchEnabled: output !== 'screen',
    });
    setIsWarningOpen(result === 'warning-required');
    if (result === 'started') router.navigate('/light-signal');
  }

  function acknowledgeWarning(): void {
    light.acknowledgeFlashWarning();
    startLight();
  }

  return (
    <AppScreen
      title={t('light.title')}
      actions={
        <>
          <Text variant="caption" tone="secondary" align="center">
            {t('light.holdHint')}
          </Text>
          <Button variant="primary" icon={Play} label={t('common.start')} onPress={startLight} />
        </>
      }
    >
      <SegmentedControl
        label={t('light.modeLabel')}
        segments={LIGHT_MODES.map((mode) => ({ value: mode, label: t(`light.modes.${mode}`) }))}
        value={settings.mode}
        onChange={setup.setMode}
      />
      <LowBatteryHint mode={settings.mode} onChangeMode={setup.setMode} />
      <ModeCard settings={settings} />
      <OutputRows {...setup} />
      <ColorSection colorHex={settings.colorHex} onChange={setup.setColorHex} />
      <RateAndPresets {...setup} />
      {isWarningOpen && (
        <Sheet
          title={t('light.warning.title')}
          body={t('light.warning.body')}
          onClose={() => setIsWarningOpen(false)}
          actions={
            <>
              <Button label={t('common.cancel')} onPress={() => setIsWarningOpen(false)} />
              <Button
                variant="primary"
                icon={Play}
                label={t('light.warning.confirm')}
                onPress={acknowledgeWarning}
              />
            </>
          }
        />
      )}
    </AppScreen>
  );
}
