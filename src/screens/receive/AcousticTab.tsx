import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ListeningOutcome } from '../../services/createAcousticListener';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { LabelledProgress } from '../shared/LabelledProgress';
import { useAllowPermission } from '../shared/useAllowPermission';
import { useServices } from '../shared/useServices';
import { LevelMeter } from './LevelMeter';
import { useListeningWhileVisible } from './useListeningWhileVisible';

function IncomingProgress(): ReactNode {
  const { t } = useTranslation();
  const progress = useStore(useServices().acousticListener.store, (state) => state.progress);
  return (
    <LabelledProgress
      label={t(progress === null ? 'acoustic.waiting' : 'acoustic.incoming')}
      progress={progress}
    />
  );
}

function OutcomeNote({ outcome }: { outcome: ListeningOutcome }): ReactNode {
  const { t } = useTranslation();
  switch (outcome.type) {
    case 'decode-failed':
      return <Callout isWarning text={t('acoustic.decodeFailed')} />;
    case 'repeated':
      return <Callout text={t('acoustic.repeated')} />;
    case 'save-failed':
      return <Callout isWarning title={outcome.text} text={t('acoustic.notSaved')} />;
  }
}

export function AcousticTab(): ReactNode {
  const { t } = useTranslation();
  const { acousticListener, audio } = useServices();
  const status = useStore(acousticListener.store, (state) => state.status);
  const outcome = useStore(acousticListener.store, (state) => state.outcome);
  const isSoundPlaying = useStore(audio.store, (state) => state.playbackStatus !== null);
  useListeningWhileVisible();

  if (status !== 'starting' && status !== 'listening') {
    const reason = status === 'stopped' && isSoundPlaying ? 'sound-playing' : status;
    return (
      <EmptyState
        icon={status === 'stopped' ? Mic : MicOff}
        title={t(`acoustic.notListening.${reason}.title`)}
        body={t(`acoustic.notListening.${reason}.body`)}
      />
    );
  }

  return (
    <>
      <Card isFlexible>
        <StatusLabel
          text={t(status === 'listening' ? 'acoustic.microphoneOn' : 'acoustic.microphoneStarting')}
          isActive={status === 'listening'}
        />
        <LevelMeter />
        <IncomingProgress />
      </Card>
      {outcome && <OutcomeNote outcome={outcome} />}
      <Text variant="compact" weight="regular" tone="secondary">
        {t('acoustic.listenAdvice')}
      </Text>
    </>
  );
}

export function AcousticActions(): ReactNode {
  const { t } = useTranslation();
  const { acousticListener } = useServices();
  const allowPermission = useAllowPermission();
  const status = useStore(acousticListener.store, (state) => state.status);

  switch (status) {
    case 'starting':
    case 'listening':
      return <Button label={t('acoustic.stopListening')} onPress={acousticListener.stopListening} />;
    case 'permission-refused':
      return (
        <Button
          variant="primary"
          label={t('common.openSettings')}
          onPress={() => allowPermission('microphone')}
        />
      );
    case 'stopped':
    case 'failed':
      return (
        <Button
          variant="primary"
          icon={Mic}
          label={t(status === 'failed' ? 'common.tryAgain' : 'acoustic.startListening')}
          onPress={() => void acousticListener.startListening()}
        />
      );
  }
}
