import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../../ui/Callout';
import { useServices } from '../useServices';
import { useLocationProblem } from './useLocationProblem';

/** Renders the warning and its button while the location is shared and the system's Location switch is off. */
export function LocationWarning(): ReactNode {
  const isIncluded = useStore(useServices().settings.store, (state) => state.locationIncluded);
  const problem = useLocationProblem();
  if (!isIncluded || problem?.type !== 'switched-off') return null;
  return <Callout isWarning title={problem.title} text={problem.body} action={problem.action} />;
}
