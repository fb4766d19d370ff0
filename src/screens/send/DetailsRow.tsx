import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { describeDetails } from '../../i18n/describeDetails';
import { joinDetails } from '../../i18n/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { useTranslation } from '../../ui/useTranslation';
import { type DetailsFormValue, DetailsSheet } from '../shared/details/DetailsSheet';
import { useOpenRevision } from '../shared/incident/useOpenRevision';
import { useServices } from '../shared/useServices';

export function DetailsRow(): ReactNode {
  const { t } = useTranslation();
  const { sender } = useServices();
  const draftDetails = useStore(sender.draftStore, (state) => state.details);
  const details = useOpenRevision()?.details ?? draftDetails;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = joinDetails(...describeDetails(t, details));

  function closeSheet(value: DetailsFormValue): void {
    sender.setDetails(value.details);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={ListPlus}
        title={t(summary === '' ? 'detailsForm.add' : 'detailsForm.edit')}
        detail={summary === '' ? t('detailsForm.examples') : summary}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DetailsSheet initialValue={{ details }} onClose={closeSheet} />}
    </>
  );
}
