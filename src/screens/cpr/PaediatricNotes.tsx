import type { ReactNode } from 'react';
import { bindNumbersToUnits } from '../../i18n/bindNumbersToUnits';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';

export function PaediatricNotes(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {(['child', 'baby'] as const).map((age) => (
        <Text key={age} variant="detail" tone="secondary">
          <Text variant="detail" weight="bold">
            {t(`cpr.${age}.title`)}
          </Text>{' '}
          {bindNumbersToUnits(t(`cpr.${age}.detail`))}
        </Text>
      ))}
    </Column>
  );
}
