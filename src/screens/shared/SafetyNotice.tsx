import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useServices } from './useServices';

function NoticeItem({ icon, title, body }: { icon: LucideIcon; title: string; body: string }): ReactNode {
  return (
    <Row gap="md" align="start">
      <Icon icon={icon} size="large" tone="accent" />
      <Column gap="xs" isFlexible>
        <Text weight="bold" isHeading>
          {title}
        </Text>
        <Text variant="compact" weight="regular" tone="secondary">
          {body}
        </Text>
      </Column>
    </Row>
  );
}

export function SafetyNotice(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().ports;
  return (
    <Column gap="xl">
      <NoticeItem icon={Phone} title={t('notice.callTitle')} body={t('notice.callBody')} />
      <NoticeItem icon={TriangleAlert} title={t('notice.flashTitle')} body={t('notice.flashBody')} />
      <NoticeItem icon={ShieldCheck} title={t('notice.dataTitle')} body={t(`notice.dataBody.${platform}`)} />
    </Column>
  );
}
