import Keyboard from 'lucide-react-native/icons/keyboard';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { Column } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { doubleTapGuardsMs } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { LockedScreen } from '../shared/billing/LockedScreen';
import { useProGate } from '../shared/billing/useProGate';
import { AppScreen } from '../shared/frame/AppScreen';
import { PlaybackWarning } from '../shared/signal/PlaybackWarning';
import { useServices } from '../shared/useServices';
import { PRACTICE_KINDS } from './practiceKinds';
import { usePracticeSound } from './usePracticeSound';
import { ValueControls } from './ValueControls';
import { ValueDisplay } from './ValueDisplay';
import { ValueSheet } from './ValueSheet';

function LockedToneScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LockedScreen
      screenTitle={t('sounds.practice.title')}
      icon={Music}
      title={t('sounds.practice.lockedTitle')}
      body={t('sounds.practice.lockedBody')}
    />
  );
}

export function ToneScreen(): ReactNode {
  const { t } = useTranslation();
  const { sound } = useServices();
  const { isPro } = useProGate();
  const { kind, value, isPlaying, setKind, setValue, startPlaying } = usePracticeSound();
  const [isTyping, setIsTyping] = useState(false);
  if (!isPro) return <LockedToneScreen />;

  return (
    <AppScreen
      title={t('sounds.practice.title')}
      ownActivity={isPlaying ? 'sound' : undefined}
      actions={
        <>
          <Button
            variant="primary"
            icon={isPlaying ? Square : Play}
            label={t(isPlaying ? 'common.stop' : 'sounds.play')}
            onPress={isPlaying ? sound.stopSound : startPlaying}
          />
          <DoubleTapGuard key={String(isPlaying)} durationMs={doubleTapGuardsMs.screen} />
        </>
      }
    >
      <SegmentedControl
        label={t('sounds.practice.kindLabel')}
        segments={PRACTICE_KINDS.map((option) => ({ value: option, label: t(`sounds.names.${option}`) }))}
        value={kind}
        onChange={setKind}
      />
      {isPlaying && <PlaybackWarning isVolumeChosenByUser />}
      <ValueDisplay kind={kind} value={value} isPlaying={isPlaying} />
      <Column>
        <ValueControls kind={kind} value={value} onChange={setValue} />
        <Button
          variant="plain"
          icon={Keyboard}
          label={t('sounds.practice.typeValue')}
          onPress={() => setIsTyping(true)}
        />
      </Column>
      <Text variant="detail" tone="secondary" align="center">
        {t(`sounds.practice.${kind}.hint`)}
      </Text>
      {isTyping && <ValueSheet kind={kind} onSubmit={setValue} onClose={() => setIsTyping(false)} />}
    </AppScreen>
  );
}
