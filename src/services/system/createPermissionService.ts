import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionName, PermissionStatus } from '../../ports/Permissions';
import type { Ports } from '../../ports/Ports';

/** A permission is absent until its first query. */
type PermissionState = Partial<Record<PermissionName, PermissionStatus>>;

/** Neither method rejects: a failed query is logged and leaves the last known status. */
export interface PermissionService {
  store: StoreApi<PermissionState>;
  refreshPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}

export function createPermissionService({
  appLifecycle,
  logger,
  permissions,
}: Pick<Ports, 'appLifecycle' | 'logger' | 'permissions'>): PermissionService {
  const store = createStore<PermissionState>(() => ({}));
  // Android shows one permission prompt at a time and cancels a concurrent request.
  let lastRequest: Promise<unknown> = Promise.resolve();

  async function updateStatus(
    name: PermissionName,
    queryStatus: (name: PermissionName) => Promise<PermissionStatus>,
  ): Promise<PermissionStatus> {
    let status: PermissionStatus;
    try {
      status = await queryStatus(name);
    } catch (error) {
      logger.logError(`queryPermission(${name})`, error);
      status = store.getState()[name] ?? 'undetermined';
    }
    if (status !== store.getState()[name]) store.setState({ [name]: status });
    return status;
  }

  function refreshPermission(name: PermissionName): Promise<PermissionStatus> {
    return updateStatus(name, permissions.getStatus);
  }

  function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const request = lastRequest.then(() => updateStatus(name, permissions.requestPermission));
    lastRequest = request;
    return request;
  }

  // The user may have changed a permission in the system settings.
  appLifecycle.subscribe((appStatus) => {
    if (appStatus !== 'active') return;
    for (const name of Object.keys(store.getState()) as PermissionName[]) void refreshPermission(name);
  });

  return { store, refreshPermission, requestPermission };
}
