import { TorchModule } from '../../modules/torch';
import { createTorch } from './createTorch';

jest.mock('expo', () => ({ requireNativeModule: () => new globalThis.expo.NativeModule() }));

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
