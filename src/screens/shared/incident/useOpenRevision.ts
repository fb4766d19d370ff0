import { useStore } from 'zustand';
import type { IncidentRevision } from '../../../core/incident/revision';
import { getOpenRevision } from '../../../services/incident/IncidentService';
import { useServices } from '../useServices';

/** Returns the current revision of the user's open incident, or null. */
export function useOpenRevision(): IncidentRevision | null {
  return useStore(useServices().incident.store, getOpenRevision);
}
