import type { Microphone, SampleListener } from '../../src/ports/Microphone';
import type { Unsubscribe } from '../../src/ports/Unsubscribe';
import type { FakeDevice } from './fakeDevice';

export function createFakeMicrophone(
  device: FakeDevice,
  subscribeToSamples: (listener: SampleListener) => Unsubscribe,
): Microphone {
  return {
    startCapture: (listener) => {
      if (device.getState().permissions.microphone !== 'granted') {
        return Promise.reject(new Error('the microphone permission is not granted'));
      }
      const unsubscribe = subscribeToSamples(listener);
      device.setState({ isMicrophoneOpen: true });
      return Promise.resolve({
        stop: () => {
          unsubscribe();
          device.setState({ isMicrophoneOpen: false });
        },
      });
    },
  };
}
