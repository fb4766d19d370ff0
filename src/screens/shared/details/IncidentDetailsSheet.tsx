import type { ReactNode } from 'react';
import { useOpenRevision } from '../incident/useOpenRevision';
import { useServices } from '../useServices';
import { type DetailsFormValue, DetailsSheet } from './DetailsSheet';

/** Edits the template and the details of the open incident. */
export function IncidentDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { incident } = useServices();
  const revision = useOpenRevision();
  if (!revision) return null;

  function applyChanges(changes: DetailsFormValue): void {
    incident.reviseIncident(changes);
    onClose();
  }

  return <DetailsSheet initialValue={revision} onClose={applyChanges} />;
}
