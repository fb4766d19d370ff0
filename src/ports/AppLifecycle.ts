import type { Unsubscribe } from './Unsubscribe';

/** `inactive` occurs on iOS only: the app is visible behind a system prompt or the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus: () => AppStatus;
  subscribe: (listener: (status: AppStatus) => void) => Unsubscribe;
}
