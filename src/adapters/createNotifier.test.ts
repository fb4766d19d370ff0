import { NotifierModule } from '../../modules/notifier';
import { createNotifier } from './createNotifier';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ postNotification: jest.fn(), dismissNotification: jest.fn() }),
}));

const request = { kind: 'distress', title: 'SOS', body: '290 m', channelName: 'Alerts', repeatDelaysMs: [] };

afterEach(() => jest.resetAllMocks());

it.each([
  ['distress', { id: 'mesh-messages', isTimeSensitive: true }],
  ['update', { id: 'mesh-updates', isTimeSensitive: false }],
])('posts a notification of kind %s with %j', async (kind, expectedFields) => {
  await createNotifier().postNotification({ ...request, kind });

  expect(NotifierModule.postNotification).toHaveBeenCalledWith(expect.objectContaining(expectedFields));
});

it.each([[[0]], [[120_001]], [[NaN]], [[1000, 2000, 3000, 4000, 5000, 6000]]])(
  'rejects repeatDelaysMs %j',
  async (repeatDelaysMs) => {
    await expect(createNotifier().postNotification({ ...request, repeatDelaysMs })).rejects.toThrow(
      RangeError,
    );
  },
);

it('keeps the distress notification when the update is dismissed', async () => {
  await createNotifier().dismissNotification('update');

  expect(NotifierModule.dismissNotification.mock.calls).toEqual([['mesh-updates']]);
});

it('dismisses every kind without an argument', async () => {
  await createNotifier().dismissNotification();

  expect(NotifierModule.dismissNotification.mock.calls).toEqual([['mesh-messages'], ['mesh-updates']]);
});
