import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { PlaybackWarning } from '../shared/signal/PlaybackWarning';
import { useServices } from '../shared/useServices';
import { TransmissionCard } from './TransmissionCard';

export function SendSoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { acousticSender } = useServices();
  const message = useStore(acousticSender.store, (state) => state.message);
  const isPlaying = useStore(acousticSender.store, (state) => state.isPlaying);
  const isRepeating = useStore(acousticSender.store, (state) => state.isRepeating);

  if (!message) {
    return (
      <AppScreen
        title={t('acoustic.sendTitle')}
        actions={
          <Button
            variant="primary"
            label={t('acoustic.chooseMessage')}
            onPress={() => router.replace('/send')}
          />
        }
      >
        <EmptyState
          icon={AudioLines}
          title={t('acoustic.noMessageTitle')}
          body={t('acoustic.noMessageBody')}
        />
      </AppScreen>
    );
  }

  const actions = isPlaying ? (
    <Button icon={Square} label={t('common.stop')} onPress={acousticSender.stopSending} />
  ) : (
    <>
      <Button label={t('common.done')} onPress={goBack} />
      <Button
        variant="primary"
        icon={Play}
        label={t('acoustic.playAgain')}
        onPress={acousticSender.playAgain}
      />
    </>
  );

  return (
    <AppScreen title={t('acoustic.sendTitle')} ownActivity="acoustic-message" actions={actions}>
      {isPlaying && <PlaybackWarning />}
      <TransmissionCard message={message} />
      <SwitchRow
        icon={Repeat}
        title={t('acoustic.repeat')}
        isOn={isRepeating}
        onChange={acousticSender.setRepeating}
      />
      <Text variant="detail" tone="secondary">
        {t('acoustic.sendAdvice')}
      </Text>
    </AppScreen>
  );
}
