import type { StoreApi } from 'zustand/vanilla';
import type { Logger } from '../../../src/ports/Logger';
import type { SampleListener } from '../../../src/ports/Microphone';
import type { Unsubscribe } from '../../../src/ports/Unsubscribe';
import type { Environment, Peripherals } from '../sharedStores';
import { openAudioChannel } from './audioChannel';
import { captureComputerMicrophone } from './captureComputerMicrophone';
import { BUFFER_DURATION_MS, createSoundMixer, MICROPHONE_SAMPLE_RATE_HZ } from './createSoundMixer';

type SubscribeToSamples = (listener: SampleListener) => Unsubscribe;

interface Dependencies {
  environment: StoreApi<Environment>;
  logger: Logger;
  peripherals: StoreApi<Peripherals>;
}

/** Delivers the samples of the selected microphone source, and follows a change of the selection. */
export function createMicrophoneInput({
  environment,
  logger,
  peripherals,
}: Dependencies): SubscribeToSamples {
  const channel = openAudioChannel();

  function subscribeToPhones(listener: SampleListener): Unsubscribe {
    const mixer = createSoundMixer();
    const unsubscribe = channel.subscribe((message) => {
      if (message.type === 'playing') mixer.addSound(message.sound);
      if (message.type === 'stopped') mixer.endSound(message.soundId, message.positionMs);
    });
    let renderedUntilMonotonicMs = performance.now();
    const timer = setInterval(() => {
      // A late timer delivers every buffer that is due, so the stream stays in real time.
      const bufferCount = Math.floor((performance.now() - renderedUntilMonotonicMs) / BUFFER_DURATION_MS);
      renderedUntilMonotonicMs += bufferCount * BUFFER_DURATION_MS;
      for (let index = 0; index < bufferCount; index += 1) {
        listener(mixer.renderBuffer(environment.getState().noiseLevel), MICROPHONE_SAMPLE_RATE_HZ);
      }
    }, BUFFER_DURATION_MS);
    channel.emit({ type: 'microphoneOpened' });

    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  function subscribeToComputer(listener: SampleListener): Unsubscribe {
    const capture = captureComputerMicrophone(listener).catch((error: unknown) =>
      logger.logError('captureComputerMicrophone', error),
    );
    return () => void capture.then((stopCapture) => stopCapture?.());
  }

  const sources = { phones: subscribeToPhones, computer: subscribeToComputer };

  return (listener) => {
    let unsubscribeFromSource = sources[peripherals.getState().microphoneSource](listener);
    const unsubscribeFromSelection = peripherals.subscribe(({ microphoneSource }, previousState) => {
      if (microphoneSource === previousState.microphoneSource) return;
      unsubscribeFromSource();
      unsubscribeFromSource = sources[microphoneSource](listener);
    });
    return () => {
      unsubscribeFromSelection();
      unsubscribeFromSource();
    };
  };
}
