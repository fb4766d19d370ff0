import { TorchModule } from '../../modules/torch';
import { createTorch } from './createTorch';

jest.mock('expo', () => ({
  requireNativeModule: () =>
    Object.assign(new globalThis.expo.NativeModule(), {
      hasTorch: jest.fn(),
      playPattern: jest.fn(),
      stopPattern: jest.fn(),
    }),
}));

afterEach(() => jest.resetAllMocks());

it('reports a phone with no flash', async () => {
  TorchModule.hasTorch.mockResolvedValue(false);

  await expect(createTorch().hasTorch()).resolves.toBe(false);
});

it('passes the whole pattern and its offset in one call', async () => {
  const notification = { channelName: 'Light', title: 'On', body: 'Tap' };

  await createTorch().playPattern([200, 200, 600, 1400], 350, notification);

  expect(TorchModule.playPattern.mock.calls).toEqual([[[200, 200, 600, 1400], 350, notification]]);
});

it('rejects when the torch cannot be switched', async () => {
  TorchModule.playPattern.mockRejectedValue(new Error('CAMERA_IN_USE'));

  await expect(createTorch().playPattern([500, 500], 0)).rejects.toThrow('CAMERA_IN_USE');
});

it('stops the pattern', async () => {
  await createTorch().stopPattern();

  expect(TorchModule.stopPattern).toHaveBeenCalledTimes(1);
});

it('reports a pattern that the platform ended', () => {
  const listener = jest.fn();
  createTorch().subscribeToFailure(listener);

  TorchModule.emit('onTorchFailed', {});

  expect(listener.mock.calls).toEqual([[]]);
});

it('reports no failure after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createTorch().subscribeToFailure(listener);

  unsubscribe();
  TorchModule.emit('onTorchFailed', {});

  expect(listener).not.toHaveBeenCalled();
});
