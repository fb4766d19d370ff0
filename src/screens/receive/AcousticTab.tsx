import { router } from 'expo-router';
import Ear from 'lucide-react-native/icons/ear';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isSameIncident } from '../../core/message/idPrefix';
import { translateMessageText } from '../../i18n/translateMessageText';
import type { ListeningOutcome } from '../../services/acoustic/createAcousticListener';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollIntoView } from '../../ui/ScrollIntoView';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { useAllowPermission } from '../shared/readiness/useAllowPermission';
import { LabelledProgress } from '../shared/signal/LabelledProgress';
import { useServices } from '../shared/useServices';
import { LevelMeter } from './LevelMeter';
import { useListeningWhileVisible } from './useListeningWhileVisible';

function IncomingProgress(): ReactNode {
  const { t } = useTranslation();
  const { acousticListener } = useServices();
  const progress = useStore(acousticListener.store, (state) => state.progress);
  const incomingText = useStore(acousticListener.store, (state) => state.incomingText);
  const isWaiting = progress === null && incomingText === null;
  return (
    <>
      {incomingText !== null && (
        <ScrollIntoView>
          <Text variant="title">{translateMessageText(t, incomingText)}</Text>
        </ScrollIntoView>
      )}
      <LabelledProgress label={t(isWaiting ? 'acoustic.waiting' : 'acoustic.incoming')} progress={progress} />
    </>
  );
}

function OutcomeNote({ outcome }: { outcome: ListeningOutcome }): ReactNode {
  const { t } = useTranslation();
  const isListed = useStore(
    useServices().inbox.store,
    ({ entries }) =>
      outcome.type === 'repeated' && entries.some(({ id }) => isSameIncident(id, outcome.entryId)),
  );
  switch (outcome.type) {
    case 'decode-failed':
      return <Callout isWarning text={t('acoustic.decodeFailed')} />;
    case 'faint':
      return (
        <Callout isWarning icon={Ear} title={t('acoustic.faint.title')} text={t('acoustic.faint.body')} />
      );
    case 'deleted':
      return <Callout text={t('acoustic.deleted')} />;
    case 'repeated': {
      const onPress = (): void => router.navigate({ pathname: '/message', params: { id: outcome.entryId } });
      return (
        isListed && <Callout text={t('acoustic.repeated')} action={{ label: t('common.open'), onPress }} />
      );
    }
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
      {outcome && (
        <ScrollIntoView key={outcome.type}>
          <OutcomeNote outcome={outcome} />
        </ScrollIntoView>
      )}
      <Card isFlexible>
        <StatusLabel
          text={t(status === 'listening' ? 'acoustic.microphoneOn' : 'acoustic.microphoneStarting')}
          isActive={status === 'listening'}
        />
        <LevelMeter />
        <IncomingProgress />
      </Card>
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
