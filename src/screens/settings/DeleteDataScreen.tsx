import Hash from 'lucide-react-native/icons/hash';
import Power from 'lucide-react-native/icons/power';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { type EraseOutcome } from '../../services/settings/eraseAllData';
import { Callout } from '../../ui/Callout';
import { Column } from '../../ui/layout';
import { LongPressButton } from '../../ui/LongPressButton';
import { Statement } from '../../ui/Statement';
import { Text } from '../../ui/Text';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';
import { SafeDelivery } from './SafeDelivery';
import { SafePromptScreen } from './SafePromptScreen';

/** After a successful deletion the root layout replaces this screen with the notice. */
export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.erase' });
  const services = useServices();
  const hasUnclosedIncident = useStore(services.incident.store, (state) => state.hasUnclosedIncident);
  const [isSafeSkipped, setIsSafeSkipped] = useState(false);
  const [failure, setFailure] = useState<Exclude<EraseOutcome, 'erased'> | null>(null);

  function deleteData(): void {
    const outcome = services.eraseAllData();
    if (outcome !== 'erased') setFailure(outcome);
    const successText = t(services.isStoragePersistent() ? 'done' : 'fileUnreadableTitle');
    services.feedback.announceText(outcome === 'erased' ? successText : t(`failures.${outcome}.title`));
  }

  if (hasUnclosedIncident && !isSafeSkipped)
    return <SafePromptScreen onSkip={() => setIsSafeSkipped(true)} />;

  return (
    <AppScreen
      title={t('title')}
      actions={
        <>
          {failure && (
            <Callout isWarning title={t(`failures.${failure}.title`)} text={t(`failures.${failure}.text`)} />
          )}
          <LongPressButton icon={Trash2} label={t('confirm')} onLongPress={deleteData} />
        </>
      }
    >
      <SafeDelivery />
      {!services.isStoragePersistent() && (
        <Callout isWarning title={t('fileUnreadableTitle')} text={t('fileUnreadableBody')} />
      )}
      <Column gap="xl">
        <Text variant="headline" isHeading>
          {t('heading')}
        </Text>
        <Statement icon={Trash2} title={t('deletedTitle')} body={t('deletedBody')} />
        <Statement icon={Power} title={t('stoppedTitle')} body={t('stoppedBody')} />
        <Statement icon={Hash} title={t('keptTitle')} body={t('keptBody')} />
      </Column>
    </AppScreen>
  );
}
