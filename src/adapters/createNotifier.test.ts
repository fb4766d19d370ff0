import { Platform } from 'react-native';
import { NearbyMeshModule } from '../../modules/nearby-mesh';
import { createNotifier } from './createNotifier';

jest.mock('expo', () => ({
  requireNativeModule: () =>
    Object.assign(new globalThis.expo.NativeModule(), {
      postNotification: jest.fn(),
      dismissNotification: jest.fn(),
    }),
}));

const text = { title: 'SOS nearby', body: 'Injured', channelName: 'Messages' };

it('posts a notification on Android only', async () => {
  await createNotifier().postNotification(text);

  expect(NearbyMeshModule.postNotification.mock.calls).toEqual(
    Platform.select({ android: [[text]], ios: [] }),
  );
});

it('dismisses the notification on Android only', async () => {
  await createNotifier().dismissNotification();

  expect(NearbyMeshModule.dismissNotification).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
