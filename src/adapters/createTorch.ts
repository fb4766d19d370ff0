import { TorchModule } from '../../modules/torch';
import type { Torch } from '../ports/Torch';

export function createTorch(): Torch {
  return {
    hasTorch: () => TorchModule.hasTorch(),
    playPattern: (durationsMs, elapsedMs, notification) =>
      TorchModule.playPattern(durationsMs, elapsedMs, notification),
    stopPattern: () => TorchModule.stopPattern(),
    subscribeToFailure: (listener) => {
      const subscription = TorchModule.addListener('onTorchFailed', () => listener());
      return () => subscription.remove();
    },
  };
}
