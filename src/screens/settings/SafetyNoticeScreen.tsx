import type { ReactNode } from 'react';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { SafetyNotice } from '../shared/readiness/SafetyNotice';

export function SafetyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('settings.safetyNotice')}>
      <SafetyNotice />
    </AppScreen>
  );
}
