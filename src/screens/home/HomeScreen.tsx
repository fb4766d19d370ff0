import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../shared/AppScreen';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('home.title')} hasBackButton={false}>
      {null}
    </AppScreen>
  );
}
