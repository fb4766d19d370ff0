import { useStore } from 'zustand';
import { useServices } from '../../shared/useServices';

/** `unknown`: the permission has not been read yet. */
export type ScanBlocker = 'unknown' | 'undetermined' | 'refused' | 'torch-in-use' | 'failed';

/** Returns why the camera must stay closed, or null. */
export function useScanBlocker(): ScanBlocker | null {
  const { beacon, permissions, qrScanner } = useServices();
  const permission = useStore(permissions.store, (state) => state.camera);
  const isTorchInUse = useStore(beacon.store, (state) => state.lightStatus === 'torch');
  const hasFailed = useStore(qrScanner.cameraStore, (state) => state.hasFailed);

  if (permission !== 'granted') return permission ?? 'unknown';
  if (isTorchInUse) return 'torch-in-use';
  return hasFailed ? 'failed' : null;
}
