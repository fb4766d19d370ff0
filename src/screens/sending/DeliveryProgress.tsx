import type { ReactNode } from 'react';
import type { BroadcastProgress } from '../../services/broadcast/startPacketBroadcast';
import { useTranslation } from '../../ui/useTranslation';
import { MeshLimitNote } from '../shared/mesh/MeshLimitNote';
import { PeerCount } from '../shared/mesh/PeerCount';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { DeliverySteps } from './DeliverySteps';
import { RepeatCountdown } from './RepeatCountdown';

interface Props {
  progress: BroadcastProgress;
  /** Null unless the broadcast is the user's own distress message. */
  replyCount: number | null;
}

export function DeliveryProgress({ progress, replyCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { acknowledgedPeerCount, nextRepeatAtMonotonicMs } = progress;
  const mesh = useMeshStatus();
  const isUndelivered = acknowledgedPeerCount === 0;
  const undeliveredTitle = mesh.status === 'searching' ? mesh.title : t('send.noPhoneReached');

  return (
    <>
      <PeerCount
        count={acknowledgedPeerCount}
        title={isUndelivered ? undeliveredTitle : t('send.phonesReached', { count: acknowledgedPeerCount })}
        detail={isUndelivered && replyCount !== null ? t('send.useLightAndSound') : undefined}
      />
      <DeliverySteps acknowledgedPeerCount={acknowledgedPeerCount} replyCount={replyCount} />
      {mesh.isRunning && <RepeatCountdown nextRepeatAtMonotonicMs={nextRepeatAtMonotonicMs} />}
      {isUndelivered && <MeshLimitNote />}
    </>
  );
}
