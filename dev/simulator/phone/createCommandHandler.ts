import { router } from 'expo-router';
import type { FakeMeshBus } from '../../fakes/createFakeMeshBus';
import { DEFAULT_DEVICE_INPUTS } from '../../fakes/fakeDevice';
import { getLaunchOptionsKey, type LaunchOptions } from '../launchOptions';
import type { PhoneCommand } from '../phoneCommands';
import { getPhonePath, type PhoneId } from '../phoneIds';
import type { DatabaseFile } from './openDatabaseFile';

/** An injected frame comes from a peer that is none of the three phones. */
const INJECTED_FRAME_SENDER_ID = 'injector';

export function createCommandHandler(
  phoneId: PhoneId,
  bus: FakeMeshBus,
  file: DatabaseFile,
): (command: PhoneCommand) => void {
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
      case 'injectFrame':
        bus.injectFrame({ senderId: INJECTED_FRAME_SENDER_ID, receiverId: phoneId, bytes: command.bytes });
        break;
    }
  };
}
