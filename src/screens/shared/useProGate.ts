import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from './useServices';

interface ProGate {
  isPro: boolean;
  /** The badge of a locked control, or undefined with pro. */
  proBadge: string | undefined;
  /** Runs `action` with pro, and otherwise opens the upgrade screen, which returns here after a purchase. */
  requirePro: (action: () => void) => void;
}

export function useProGate(): ProGate {
  const { t } = useTranslation();
  const isPro = useStore(useServices().billing.store, (state) => state.isPro);
  return {
    isPro,
    proBadge: isPro ? undefined : t('common.pro'),
    requirePro: (action) => (isPro ? action() : router.navigate('/pro')),
  };
}
