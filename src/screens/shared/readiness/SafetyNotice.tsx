import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Column } from '../../../ui/layout';
import { Statement } from '../../../ui/Statement';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

export function SafetyNotice(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  return (
    <Column gap="xl">
      <Statement icon={Phone} title={t('notice.callTitle')} body={t('notice.callBody')} />
      <Statement icon={TriangleAlert} title={t('notice.flashTitle')} body={t('notice.flashBody')} />
      <Statement icon={ShieldCheck} title={t('notice.dataTitle')} body={t(`notice.dataBody.${platform}`)} />
    </Column>
  );
}
