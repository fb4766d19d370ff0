import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import type { InboxEntry } from '../../core/message/message';
import { CardRow } from '../../ui/CardRow';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';
import { useOwnReply } from './useOwnReply';

/** Sends a reply of the kind `reported`, and marks an open entry as reported. */
export function ReportButton({ entry: { id, progress } }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const { status, sendReply } = useOwnReply(id, 'reported');
  if (status === 'waiting' || status === 'delivered') return null;

  function reportEntry(): void {
    sendReply();
    if (progress === 'open') inbox.setProgress([id], 'reported');
  }

  return (
    <CardRow
      icon={PhoneCall}
      title={t('inbox.sendReport')}
      detail={t('inbox.sendReportDetail')}
      onPress={reportEntry}
    />
  );
}
