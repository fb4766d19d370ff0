import { useStore } from 'zustand';
import { useTranslation } from '../../ui/useTranslation';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { useServices } from '../shared/useServices';

interface DeliveryDescription {
  /** The peers that acknowledged the running broadcast. */
  acknowledgedPeerCount: number;
  /** Follows the number, as in "phones reached". For 0 it stands alone. */
  label: string;
  detail: string;
}

export function useDeliverySummary(): DeliveryDescription {
  const { t } = useTranslation();
  const broadcastPeerCount = useStore(
    useServices().broadcast.store,
    (state) => state.progress?.acknowledgedPeerCount,
  );
  const { isRunning, peerCount } = useMeshStatus();
  const acknowledgedPeerCount = broadcastPeerCount ?? 0;

  function getDetail(): string {
    if (broadcastPeerCount === undefined || !isRunning) return t('beacon.notBroadcasting');
    return peerCount > 0 ? t('beacon.inRange', { count: peerCount }) : t('beacon.searching');
  }

  const label =
    acknowledgedPeerCount > 0
      ? t('beacon.phonesReached', { count: acknowledgedPeerCount })
      : t('beacon.noneReached');
  return { acknowledgedPeerCount, label, detail: getDetail() };
}
