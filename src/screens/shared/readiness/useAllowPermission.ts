import type { PermissionName } from '../../../services/createScreenServices';
import { useServices } from '../useServices';

/**
 * Returns the handler of an "Allow" or "Open settings" button. Android reports a permission as refused while
 * it could still prompt, so the handler asks first and opens the system settings only if that changes nothing.
 */
export function useAllowPermission(): (name: PermissionName) => void {
  const { permissions } = useServices();
  const { openSettings } = useServices().systemApps;
  return (name) => {
    const wasRefused = permissions.store.getState()[name] === 'refused';
    void permissions.requestPermission(name).then((status) => {
      if (wasRefused && status !== 'granted') openSettings('app');
    });
  };
}
