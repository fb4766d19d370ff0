import { type ErrorBoundaryProps, router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';

/** Replaces a screen that threw while rendering. The services, and so any broadcast, keep running. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { errorReporter } = useServices();

  useEffect(() => {
    errorReporter.logError('renderScreen', error);
  }, [error, errorReporter]);

  function returnHome(): void {
    router.replace('/');
    errorReporter.logRejection('retryRender', retry());
  }

  return (
    <Screen
      footer={<Button variant="primary" icon={House} label={t('common.backToHome')} onPress={returnHome} />}
    >
      <EmptyState icon={TriangleAlert} title={t('common.errorTitle')} body={t('common.errorBody')} />
    </Screen>
  );
}
