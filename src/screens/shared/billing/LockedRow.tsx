import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useProGate } from './useProGate';

/** Replaces a pro section on the free tier, and opens the upgrade screen. */
export function LockedRow({ icon, title }: { icon: LucideIcon; title: string }): ReactNode {
  const { t } = useTranslation();
  if (useProGate().isProHidden) return null;
  return (
    <ListRow
      icon={icon}
      iconTone="secondary"
      title={title}
      badge={t('common.pro')}
      onPress={() => router.navigate('/pro')}
    />
  );
}
