import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslation } from '../../ui/useTranslation';
import { MeshWarning } from '../shared/mesh/MeshWarning';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';

export function EmptyInbox(): ReactNode {
  const { t } = useTranslation();
  const { status, peerCount } = useMeshStatus();

  function getBody(): string {
    if (status === 'connected') return t('inbox.emptyBodyConnected', { count: peerCount });
    return status === 'searching' ? t('inbox.emptyBodySearching') : t('inbox.emptyBody');
  }

  return (
    <>
      <EmptyState icon={Inbox} title={t('inbox.emptyTitle')} body={getBody()} />
      <MeshWarning />
    </>
  );
}
