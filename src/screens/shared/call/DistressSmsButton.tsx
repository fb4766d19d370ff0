import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

export function DistressSmsButton(): ReactNode {
  const { t } = useTranslation();
  const { openDistressSms } = useServices();
  return (
    <Button icon={MessageSquareText} label={t('sms.textForHelp')} onPress={() => void openDistressSms()} />
  );
}
