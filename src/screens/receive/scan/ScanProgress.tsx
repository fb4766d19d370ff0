import type { ReactNode } from 'react';
import type { PartProgress } from '../../../core/qr/createPartAssembler';
import { Card } from '../../../ui/Card';
import { RowContent } from '../../../ui/RowContent';
import { ScrollIntoView } from '../../../ui/ScrollIntoView';
import { SegmentedProgress } from '../../../ui/SegmentedProgress';
import { useTranslation } from '../../../ui/useTranslation';

export function ScanProgress({ partCount, scannedPartNumbers }: PartProgress): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollIntoView>
      <Card>
        <SegmentedProgress
          progresses={Array.from({ length: partCount }, (_, index) =>
            Number(scannedPartNumbers.includes(index + 1)),
          )}
        />
        <RowContent
          title={t('qr.scan.progress', { scannedCount: scannedPartNumbers.length, partCount })}
          detail={t('qr.scan.progressAdvice')}
        />
      </Card>
    </ScrollIntoView>
  );
}
