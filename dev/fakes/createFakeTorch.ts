import type { Clock } from '../../src/ports/Clock';
import type { Torch } from '../../src/ports/Torch';
import type { FakeDevice } from './fakeDevice';

/** Clearing `hasTorch` or opening the camera during a pattern simulates a torch that becomes unavailable. */
export function createFakeTorch(device: FakeDevice, clock: Clock): Torch {
  function isUsable(): boolean {
    const { hasTorch, isCameraOpen } = device.getState();
    return hasTorch && !isCameraOpen;
  }

  return {
    hasTorch: () => Promise.resolve(device.getState().hasTorch),
    playPattern: (durationsMs, elapsedMs) => {
      if (!isUsable()) return Promise.reject(new Error('the torch is absent or in use by the camera'));
      device.setState({
        torchPattern: { durationsMs, startedAtMonotonicMs: clock.getMonotonicMs() - elapsedMs },
      });
      return Promise.resolve();
    },
    stopPattern: () => {
      device.setState({ torchPattern: null });
      return Promise.resolve();
    },
    subscribeToFailure: (listener) =>
      device.subscribe(() => {
        if (device.getState().torchPattern === null || isUsable()) return;
        device.setState({ torchPattern: null });
        listener();
      }),
  };
}
