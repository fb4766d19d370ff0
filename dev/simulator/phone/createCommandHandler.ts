import { router } from 'expo-router';
import type { MeshService } from '../../../src/services/mesh/createMeshService';
import type { FakeMeshBus } from '../../fakes/createFakeMeshBus';
import { DEFAULT_DEVICE_INPUTS } from '../../fakes/fakeDevice';
import { getLaunchOptionsKey, type LaunchOptions } from '../launchOptions';
import type { PhoneCommand } from '../phoneCommands';
import { getPhonePath, type PhoneId } from '../phoneIds';
import type { DatabaseFile } from './openDatabaseFile';

/** An injected frame comes from a peer that is none of the three phones. */
const INJECTED_FRAME_SENDER_ID = 'injector';

interface Dependencies {
  phoneId: PhoneId;
  bus: FakeMeshBus;
  file: DatabaseFile;
  mesh: MeshService;
}

export function createCommandHandler({
  phoneId,
  bus,
  file,
  mesh,
}: Dependencies): (command: PhoneCommand) => void {
  /** The frame arrives over the platform transport, which runs only under a lease. */
  function injectFrame(bytes: Uint8Array): void {
    const releaseLease = mesh.acquirePlatformLease();
    bus.injectFrame({ senderId: INJECTED_FRAME_SENDER_ID, receiverId: phoneId, bytes });
    releaseLease();
  }

  function restartApp(launchOptions: LaunchOptions = {}): void {
    localStorage.setItem(getLaunchOptionsKey(phoneId), JSON.stringify(launchOptions));
    location.replace(getPhonePath(phoneId));
  }

  return (command) => {
    switch (command.type) {
      case 'restart':
        restartApp(command.launchOptions);
        break;
      case 'reinstall':
        file.deleteFile();
        restartApp({ device: { permissions: DEFAULT_DEVICE_INPUTS.permissions } });
        break;
      case 'close':
        location.replace(getPhonePath(phoneId, '/closed.html'));
        break;
      case 'goBack':
        if (router.canGoBack()) router.back();
        break;
      case 'openRoute':
        router.navigate(command.route);
        break;
      case 'injectFrame':
        injectFrame(command.bytes);
        break;
    }
  };
}
