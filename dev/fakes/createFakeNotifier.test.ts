import { createSystemClock } from '../../src/adapters/createSystemClock';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeDevice, setFakePermission } from './fakeDevice';

const distress = {
  kind: 'distress',
  title: 'SOS',
  body: '',
  channelName: '',
  repeatDelaysMs: [10_000, 20_000],
};

function createNotifier(appStatus, permissionStatus = 'granted') {
  const device = createFakeDevice({ appStatus });
  setFakePermission(device, 'notifications', permissionStatus);
  return { device, notifier: createFakeNotifier(device, createSystemClock()) };
}

it('keeps a distress notification when an update follows', async () => {
  const { device, notifier } = createNotifier('background');
  await notifier.postNotification(distress);

  await notifier.postNotification({ ...distress, kind: 'update', title: 'Safe' });

  expect(device.getState().notificationTitlesByKind).toEqual({ distress: 'SOS', update: 'Safe' });
});

it('shows nothing while the permission is undetermined', async () => {
  const { device, notifier } = createNotifier('background', 'undetermined');

  await notifier.postNotification(distress);

  expect(device.getState()).toMatchObject({ notificationTitle: null, notificationSoundCount: 0 });
});

it('plays only the sound while the app is in the foreground', async () => {
  const { device, notifier } = createNotifier('active');

  await notifier.postNotification(distress);

  expect(device.getState()).toMatchObject({ notificationTitle: null, notificationSoundCount: 1 });
});

it('repeats until the notification is dismissed', async () => {
  const { device, notifier } = createNotifier('background');
  await notifier.postNotification(distress);
  jest.advanceTimersByTime(10_000);

  await notifier.dismissNotification('distress');
  jest.advanceTimersByTime(10_000);

  expect(device.getState().notificationSoundCount).toBe(2);
});
