import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useState } from 'react';
import { encodeDetails } from '../../../core/message/details';
import { Button } from '../../../ui/Button';
import { useTranslation } from '../../../ui/useTranslation';
import { useOpenRevision } from '../incident/useOpenRevision';
import { IncidentDetailsSheet } from './IncidentDetailsSheet';

/** Renders nothing without an open incident. */
export function AddDetailsButton(): ReactNode {
  const { t } = useTranslation();
  const revision = useOpenRevision();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!revision) return null;
  const label = t(encodeDetails(revision.details) === 0 ? 'detailsForm.add' : 'detailsForm.edit');
  return (
    <>
      <Button icon={ListPlus} label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <IncidentDetailsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
