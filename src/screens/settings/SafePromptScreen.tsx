import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';

/** Precedes the deletion while an incident is unclosed, because deleting destroys the key that signs "Safe". */
export function SafePromptScreen({ onSkip }: { onSkip: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sender } = useServices();

  function sendSafe(): void {
    sender.sendMessage('mesh', TEMPLATE_TEXTS.safe);
  }

  return (
    <AppScreen
      title={t('settings.erase.title')}
      actions={
        <>
          <Button label={t('settings.erase.skipSafe')} onPress={onSkip} />
          <Button variant="primary" label={t('settings.erase.sendSafe')} onPress={sendSafe} />
        </>
      }
    >
      <EmptyState icon={Siren} title={t('settings.erase.openTitle')} body={t('settings.erase.openBody')} />
    </AppScreen>
  );
}
