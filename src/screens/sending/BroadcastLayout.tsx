import CircleStop from 'lucide-react-native/icons/circle-stop';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveBroadcast } from '../../services/mesh/BroadcastService';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LongPressButton } from '../../ui/LongPressButton';
import { AppScreen } from '../shared/AppScreen';
import { ElapsedTime } from '../shared/ElapsedTime';
import { goBack } from '../shared/goBack';
import type { ActivityId } from '../shared/useActivities';
import { BroadcastProgress } from './BroadcastProgress';

interface Props {
  title: string;
  activity: ActivityId;
  broadcast: ActiveBroadcast | null;
  onStop: () => void;
}

export function BroadcastLayout({ title, activity, broadcast, onStop }: Props): ReactNode {
  const { t } = useTranslation();

  if (!broadcast) {
    return (
      <AppScreen title={title} actions={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState icon={CircleStop} title={t('send.stoppedTitle')} body={t('send.stoppedBody')} />
      </AppScreen>
    );
  }

  return (
    <AppScreen
      title={title}
      ownActivity={activity}
      headerAccessory={
        <ElapsedTime getElapsedMs={(clock) => clock.getMonotonicMs() - broadcast.startedAtMs} />
      }
      actions={<LongPressButton icon={Square} label={t('common.holdToStop')} onLongPress={onStop} />}
    >
      <BroadcastProgress broadcast={broadcast} />
    </AppScreen>
  );
}
