import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useTranslation } from '../../../ui/useTranslation';
import { AppScreen } from '../frame/AppScreen';

interface Props extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
}

/** Replaces a pro screen that a link opened on the free tier. */
export function LockedScreen({ screenTitle, ...emptyStateProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen
      title={screenTitle}
      actions={<Button variant="primary" label={t('billing.buy')} onPress={() => router.navigate('/pro')} />}
    >
      <EmptyState {...emptyStateProps} />
    </AppScreen>
  );
}
