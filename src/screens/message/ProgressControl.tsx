import type { ReactNode } from 'react';
import type { EntryProgress, InboxEntry } from '../../core/message/message';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';

const PROGRESS_VALUES: readonly EntryProgress[] = ['open', 'reported', 'done'];

export function ProgressControl({ entry: { id, progress } }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices();
  return (
    <Section title={t('inbox.progressTitle')}>
      <SegmentedControl
        label={t('inbox.progressTitle')}
        segments={PROGRESS_VALUES.map((value) => ({ value, label: t(`inbox.progress.${value}`) }))}
        value={progress}
        onChange={(value) => inbox.setProgress([id], value)}
      />
    </Section>
  );
}
