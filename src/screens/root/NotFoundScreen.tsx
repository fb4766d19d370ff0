import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useTranslation } from '../../ui/useTranslation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          variant="primary"
          icon={House}
          label={t('common.backToHome')}
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <EmptyState icon={Unlink} title={t('common.notFoundTitle')} body={t('common.notFoundBody')} />
    </Screen>
  );
}
