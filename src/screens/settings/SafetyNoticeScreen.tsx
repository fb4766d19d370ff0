import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../shared/AppScreen';
import { SafetyNotice } from '../shared/SafetyNotice';

export function SafetyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('settings.safetyNotice')}>
      <SafetyNotice />
    </AppScreen>
  );
}
