import Hash from 'lucide-react-native/icons/hash';
import Power from 'lucide-react-native/icons/power';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { type EraseOutcome } from '../../services/settings/eraseAllData';
import { Callout } from '../../ui/Callout';
import { Column } from '../../ui/layout';
import { LongPressButton } from '../../ui/LongPressButton';
import { Statement } from '../../ui/Statement';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';
import { SafeDelivery } from './SafeDelivery';
import { SafePromptScreen } from './SafePromptScreen';

/** After a successful deletion the root layout replaces this screen with the notice. */
export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasUnclosedIncident = useStore(services.incident.store, (state) => state.hasUnclosedIncident);
  const [isSafeSkipped, setIsSafeSkipped] = useState(false);
  const [failure, setFailure] = useState<Exclude<EraseOutcome, 'erased'> | null>(null);

  function deleteData(): void {
    const outcome = services.eraseAllData();
    if (outcome !== 'erased') setFailure(outcome);
    const successText = t(
      services.isStoragePersistent() ? 'settings.erase.done' : 'settings.erase.fileUnreadableTitle',
    );
    services.feedback.announceText(
      outcome === 'erased' ? successText : t(`settings.erase.failures.${outcome}.title`),
    );
  }

  if (hasUnclosedIncident && !isSafeSkipped)
    return <SafePromptScreen onSkip={() => setIsSafeSkipped(true)} />;

  return (
    <AppScreen
      title={t('settings.erase.title')}
      actions={
        <>
          {failure && (
            <Callout
              isWarning
              title={t(`settings.erase.failures.${failure}.title`)}
              text={t(`settings.erase.failures.${failure}.text`)}
            />
          )}
          <LongPressButton icon={Trash2} label={t('settings.erase.confirm')} onLongPress={deleteData} />
        </>
      }
    >
      <SafeDelivery />
      {!services.isStoragePersistent() && (
        <Callout
          isWarning
          title={t('settings.erase.fileUnreadableTitle')}
          text={t('settings.erase.fileUnreadableBody')}
        />
      )}
      <Column gap="xl">
        <Text variant="headline" isHeading>
          {t('settings.erase.heading')}
        </Text>
        <Statement
          icon={Trash2}
          title={t('settings.erase.deletedTitle')}
          body={t('settings.erase.deletedBody')}
        />
        <Statement
          icon={Power}
          title={t('settings.erase.stoppedTitle')}
          body={t('settings.erase.stoppedBody')}
        />
        <Statement icon={Hash} title={t('settings.erase.keptTitle')} body={t('settings.erase.keptBody')} />
      </Column>
    </AppScreen>
  );
}
