import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import type { BroadcastProgress } from '../../services/broadcast/startPacketBroadcast';
import { LongPressButton } from '../../ui/LongPressButton';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import type { ActivityId } from '../shared/frame/useActivities';
import { ElapsedTime } from '../shared/time/ElapsedTime';

interface Props {
  title: string;
  activity: ActivityId;
  progress: BroadcastProgress;
  onStop: () => void;
  children: ReactNode;
}

export function BroadcastScreen({ title, activity, progress, onStop, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen
      title={title}
      ownActivity={activity}
      headerAccessory={
        <ElapsedTime getElapsedMs={(clock) => clock.getMonotonicMs() - progress.startedAtMonotonicMs} />
      }
      actions={<LongPressButton icon={Square} label={t('common.holdToStop')} onLongPress={onStop} />}
    >
      {children}
    </AppScreen>
  );
}
