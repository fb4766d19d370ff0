import { Platform } from 'react-native';
import { NearbyMeshModule } from '../../modules/nearby-mesh';
import type { Notifier } from '../ports/Notifier';

export function createNotifier(): Notifier {
  if (Platform.OS !== 'android') {
    return { postNotification: () => Promise.resolve(), dismissNotification: () => Promise.resolve() };
  }
  return {
    postNotification: (text) => NearbyMeshModule.postNotification(text),
    dismissNotification: () => NearbyMeshModule.dismissNotification(),
  };
}
