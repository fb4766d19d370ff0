import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppStatus } from '../ports/AppLifecycle';

/** iOS reports `unknown` during launch. */
function convertStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    getStatus: () => convertStatus(AppState.currentState),
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (status) => listener(convertStatus(status)));
      return () => subscription.remove();
    },
  };
}
