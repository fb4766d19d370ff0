import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { useServices } from '../useServices';

export function DistressSmsButton(): ReactNode {
  const { t } = useTranslation();
  const { openDistressSms } = useServices();
  return (
    <Button icon={MessageSquareText} label={t('sms.textForHelp')} onPress={() => void openDistressSms()} />
  );
}
