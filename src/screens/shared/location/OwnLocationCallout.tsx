import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../../ui/Callout';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { useLocationProblem } from './useLocationProblem';

/** Shows why distances are missing or frozen. A fix that is only old or coarse is qualified beside each distance. */
export function OwnLocationCallout(): ReactNode {
  const { t } = useTranslation();
  const hasFix = useStore(useServices().location.store, ({ fix }) => fix !== null);
  const problem = useLocationProblem();
  if (!problem || (hasFix && !problem.action)) return null;
  return (
    <Callout
      isWarning
      icon={hasFix ? undefined : LocateFixed}
      title={problem.title}
      text={!hasFix && problem.action ? t('inbox.needsOwnPosition') : problem.body}
      action={problem.action}
    />
  );
}
