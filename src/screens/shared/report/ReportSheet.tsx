import Check from 'lucide-react-native/icons/check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useRef, useState } from 'react';
import type { InboxEntry } from '../../../core/message/message';
import {
  canMarkReported,
  getReportLocation,
  MAX_SMS_ENTRY_COUNT,
  type ReportFormat,
} from '../../../core/report/reportEntries';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

interface Props {
  entries: readonly InboxEntry[];
  onClose: () => void;
}

interface FormatListProps {
  entries: readonly InboxEntry[];
  onSelect: (format: ReportFormat) => void;
}

function FormatList({ entries, onSelect }: FormatListProps): ReactNode {
  const { t } = useTranslation();
  const omittedCount = entries.filter((entry) => getReportLocation(entry) === null).length;
  const hasOwnLocation = entries.some((entry) => !entry.location && getReportLocation(entry) !== null);
  return (
    <>
      {hasOwnLocation && <Callout text={t('report.includesOwnPosition')} />}
      <Column>
        <ListRow
          icon={Share2}
          title={t('report.text')}
          detail={t('report.textDetail')}
          onPress={() => onSelect('text')}
        />
        <ListRow
          icon={MessageSquareText}
          title={t('report.sms')}
          detail={
            entries.length > MAX_SMS_ENTRY_COUNT
              ? t('report.smsLimit', { limit: MAX_SMS_ENTRY_COUNT })
              : t('report.smsDetail')
          }
          onPress={() => onSelect('sms')}
        />
        {omittedCount < entries.length && (
          <ListRow
            icon={MapPinned}
            title={t('report.gpx')}
            detail={omittedCount > 0 ? t('report.gpxOmitted', { omittedCount }) : t('report.gpxDetail')}
            onPress={() => onSelect('gpx')}
          />
        )}
      </Column>
    </>
  );
}

/** Lists the formats, and after sharing asks whether to mark the shared entries as reported. */
export function ReportSheet({ entries, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { inbox } = services;
  const [sharedEntries, setSharedEntries] = useState<readonly InboxEntry[] | null>(null);
  const isSharingRef = useRef(false);

  function getMarkableIds(candidates: readonly InboxEntry[]): string[] {
    return candidates.filter((entry) => canMarkReported(entry, inbox.getEntry(entry.id))).map(({ id }) => id);
  }

  async function shareEntries(format: ReportFormat): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    const reportEntries = await services.shareReport(entries, format);
    isSharingRef.current = false;
    if (!reportEntries) return;
    if (getMarkableIds(reportEntries).length === 0) onClose();
    else setSharedEntries(reportEntries);
  }

  // Both steps render one `Sheet` instance: on iOS, unmounting it would close the system's sheet above it.
  if (!sharedEntries) {
    return (
      <Sheet
        title={t('report.title', { count: entries.length })}
        onClose={onClose}
        actions={<Button label={t('common.cancel')} onPress={onClose} />}
      >
        <FormatList entries={entries} onSelect={(format) => void shareEntries(format)} />
      </Sheet>
    );
  }

  const markReported = (): void => {
    inbox.setProgress(getMarkableIds(sharedEntries), 'reported');
    onClose();
  };
  return (
    <Sheet
      title={t('report.confirmTitle')}
      body={t('report.confirmBody')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('report.notYet')} onPress={onClose} />
          <Button
            variant="primary"
            icon={Check}
            label={t('report.markReported', { count: getMarkableIds(sharedEntries).length })}
            onPress={markReported}
          />
        </>
      }
    />
  );
}
