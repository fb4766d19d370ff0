import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CprMode } from '../../core/signal/cpr';
import { Column } from '../../ui/layout';
import { RowContent } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';

export function CprInstructions({ mode }: { mode: CprMode }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const steps = [
    { name: 'call', icon: Phone },
    { name: 'position', icon: Hand },
    { name: mode, icon: HeartPulse },
  ] as const;

  return (
    <Column isFlexible justify="center" gap={isCompact ? 'md' : 'xl'}>
      <Text variant={isCompact ? 'title' : 'largeHeadline'} isHeading>
        {t('cpr.when')}
      </Text>
      {steps.map(({ name, icon }) => (
        <RowContent
          key={name}
          icon={icon}
          title={t(`cpr.steps.${name}.title`)}
          detail={t(`cpr.steps.${name}.detail`)}
        />
      ))}
    </Column>
  );
}
