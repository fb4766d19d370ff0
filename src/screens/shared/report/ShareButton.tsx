import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import type { InboxEntry } from '../../../core/message/message';
import { Button } from '../../../ui/Button';
import { useTranslation } from '../../../ui/useTranslation';
import { ReportSheet } from './ReportSheet';

interface Props {
  /** Distress entries, at least one. */
  entries: readonly InboxEntry[];
  variant?: 'primary' | 'secondary';
}

export function ShareButton({ entries, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={Share2}
        label={t(entries.length === 1 ? 'report.share' : 'report.shareAll')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReportSheet entries={entries} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
