import type { ReactNode } from 'react';
import { Callout } from '../../ui/Callout';
import { useMeshStatus } from './useMeshStatus';

/** Says why the mesh is not running, and offers the fix. Renders nothing while it runs. */
export function MeshWarning(): ReactNode {
  const { isRunning, title, body, action } = useMeshStatus();
  return isRunning ? null : <Callout isWarning title={title} text={body} action={action} />;
}
