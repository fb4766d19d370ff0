import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { useTranslation } from '../../../ui/useTranslation';

/** Replaces a test that would take the speaker or the torch from a running signal. */
export function BusyState(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={Radio} title={t('phoneTest.busyTitle')} body={t('phoneTest.busyBody')} />;
}
