import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import type { AudioService } from '../signals/createAudioService';
import type { PermissionService } from '../system/createPermissionService';
import type { AcousticListener } from './createAcousticListener';

/** The rules by which the microphone opens and closes without a tap. */
export interface AutomaticListening {
  /** Does nothing in the background or during playback, which listening would silence. */
  startIfIdle: () => void;
  /** Suspends listening in the background, and starts it once permitted. The returned function stops listening. */
  startSession: () => Unsubscribe;
}

interface Dependencies {
  acousticListener: AcousticListener;
  appLifecycle: AppLifecycle;
  audio: AudioService;
  permissions: PermissionService;
}

export function createAutomaticListening(dependencies: Dependencies): AutomaticListening {
  const { acousticListener, appLifecycle, audio, permissions } = dependencies;

  function startIfIdle(): void {
    const { status } = acousticListener.store.getState();
    if (status === 'starting' || status === 'listening' || appLifecycle.getStatus() === 'background') return;
    if (audio.store.getState().playbackStatus === null) void acousticListener.startListening();
  }

  function startSession(): Unsubscribe {
    let isSuspended = appLifecycle.getStatus() === 'background';
    const unsubscribeFromAppStatus = appLifecycle.subscribe((appStatus) => {
      if (appStatus === 'background' && acousticListener.store.getState().status === 'listening') {
        isSuspended = true;
        acousticListener.stopListening();
      } else if (appStatus === 'active' && isSuspended) {
        isSuspended = false;
        startIfIdle();
      }
    });
    const unsubscribeFromPermissions = permissions.store.subscribe(({ microphone }) => {
      const isRefusalShown = acousticListener.store.getState().status === 'permission-refused';
      if (isRefusalShown && microphone === 'granted') startIfIdle();
    });

    return () => {
      unsubscribeFromAppStatus();
      unsubscribeFromPermissions();
      acousticListener.stopListening();
    };
  }

  return { startIfIdle, startSession };
}
