import { router } from 'expo-router';
import { useStore } from 'zustand';
import { getOpenRevision } from '../../../services/incident/IncidentService';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

interface ProGate {
  isPro: boolean;
  /** True without pro while an incident is open. A rescue screen then omits its locked controls. */
  isProHidden: boolean;
  /** The badge of a locked control, or undefined with pro. */
  proBadge: string | undefined;
  /** Runs `action` with pro, and otherwise opens the upgrade screen, which returns here after a purchase. */
  requirePro: (action: () => void) => void;
}

export function useProGate(): ProGate {
  const { t } = useTranslation();
  const { billing, incident } = useServices();
  const isPro = useStore(billing.store, (state) => state.isPro);
  const hasOpenIncident = useStore(incident.store, (state) => getOpenRevision(state) !== null);
  return {
    isPro,
    isProHidden: !isPro && hasOpenIncident,
    proBadge: isPro ? undefined : t('common.pro'),
    requirePro: (action) => (isPro ? action() : router.navigate('/pro')),
  };
}
