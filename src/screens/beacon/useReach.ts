import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useMeshStatus } from '../shared/useMeshStatus';
import { useServices } from '../shared/useServices';

interface Reach {
  /** The peers that acknowledged the running broadcast. */
  reachedCount: number;
  /** Follows the number, as in "phones reached". For 0 it stands alone. */
  label: string;
  detail: string;
}

export function useReach(): Reach {
  const { t } = useTranslation();
  const acknowledgedCount = useStore(
    useServices().broadcast.store,
    (state) => state.progress?.acknowledgedPeerCount,
  );
  const { isRunning, peerCount } = useMeshStatus();
  const reachedCount = acknowledgedCount ?? 0;

  function getDetail(): string {
    if (acknowledgedCount === undefined || !isRunning) return t('beacon.notBroadcasting');
    return peerCount > 0 ? t('beacon.inRange', { count: peerCount }) : t('beacon.searching');
  }

  const label = reachedCount > 0 ? t('beacon.phonesReached', { count: reachedCount }) : t('beacon.noneReached');
  return { reachedCount, label, detail: getDetail() };
}
