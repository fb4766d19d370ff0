import { advanceTime, createService } from '../../../test/support/createTestLocationService';

it('serves a late listener from the same platform watch', async () => {
  const { watchHeading, spies } = createService({ headingDegrees: 48 });
  const lateListener = jest.fn();
  watchHeading(jest.fn());
  await advanceTime();

  watchHeading(lateListener);

  expect(lateListener.mock.calls).toEqual([[48]]);
  expect(spies.watchHeading).toHaveBeenCalledTimes(1);
});

it('closes the platform watch with the last listener', async () => {
  const { watchHeading, spies } = createService();
  const stopPlatformWatch = jest.fn();
  spies.watchHeading.mockResolvedValue(stopPlatformWatch);
  const stopFunctions = [watchHeading(jest.fn()), watchHeading(jest.fn())];
  await advanceTime();

  stopFunctions.forEach((stop) => stop());

  expect(stopPlatformWatch).toHaveBeenCalledTimes(1);
});

it('starts once the permission is granted', async () => {
  const { watchHeading, requestPermission } = createService({
    permission: 'undetermined',
    headingDegrees: 48,
  });
  const listener = jest.fn();
  watchHeading(listener);

  await requestPermission();

  expect(listener.mock.calls).toEqual([[48]]);
});

it('logs a missing compass', async () => {
  const { watchHeading, spies, loggedErrors } = createService();
  spies.watchHeading.mockRejectedValue(new Error('no magnetometer'));

  watchHeading(jest.fn());
  await advanceTime();

  expect(loggedErrors).toMatchObject([{ operation: 'watchHeading' }]);
});
