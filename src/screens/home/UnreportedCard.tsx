import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { CardRow } from '../../ui/CardRow';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';

/** Renders while the inbox has a distress entry that is marked as neither reported nor done. */
export function UnreportedCard(): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useServices().inbox.store, (state) => state.unreportedCount);
  if (count === 0) return null;
  return (
    <CardRow
      isHighlighted
      icon={Siren}
      title={t('report.carrying', { count })}
      detail={t('report.carryingDetail', { count })}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
