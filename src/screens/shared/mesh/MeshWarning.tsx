import type { ReactNode } from 'react';
import { Callout } from '../../../ui/Callout';
import { useMeshStatus } from './useMeshStatus';

/** Shows why the mesh or its Bluetooth transport is not running, with the action that fixes it. */
export function MeshWarning(): ReactNode {
  const { warning } = useMeshStatus();
  return warning && <Callout isWarning title={warning.title} text={warning.body} action={warning.action} />;
}
