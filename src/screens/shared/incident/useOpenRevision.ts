import type { IncidentRevision } from '../../../core/incident/revision';
import { getOpenRevision } from '../../../services/incident/IncidentService';
import { useFocusedStore } from '../frame/useFocusedStore';
import { useServices } from '../useServices';

/** Returns the current revision of the user's open incident, or null. */
export function useOpenRevision(): IncidentRevision | null {
  return useFocusedStore(useServices().incident.store, getOpenRevision);
}
