import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { AudioClip } from '../../../src/ports/AudioOutput';
import type { FakeLoudspeaker } from '../../fakes/createFakeAudioOutput';
import { type FakeDevice, subscribeToDeviceValue } from '../../fakes/fakeDevice';
import type { Environment } from '../sharedStores';
import { openAudioChannel } from './audioChannel';
import { corruptClip } from './corruptClip';
import { INT16_FULL_SCALE, type Sound } from './createSoundMixer';

/** Keeps the 16-bit scale, which the gain node removes faster than a loop over the samples would. */
function createAudioBuffer({ samples, sampleRateHz }: AudioClip): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: sampleRateHz });
  buffer.copyToChannel(new Float32Array(samples), 0);
  return buffer;
}

/** Plays each clip on the computer and, unless the route is external, to the simulated microphones. */
export function createLoudspeaker(device: FakeDevice, environment: StoreApi<Environment>): FakeLoudspeaker {
  const channel = openAudioChannel();
  let context: AudioContext | undefined;

  function playOnComputer({ clip, isLooping, gain, positionMs }: Sound): () => void {
    context ??= new AudioContext();
    const source = new AudioBufferSourceNode(context, { buffer: createAudioBuffer(clip), loop: isLooping });
    const gainNode = new GainNode(context, { gain: gain / INT16_FULL_SCALE });
    const unsubscribe = subscribeToDeviceValue(device, 'volume', (volume) => {
      gainNode.gain.value = volume / INT16_FULL_SCALE;
    });
    source.connect(gainNode).connect(context.destination);
    source.start(0, positionMs / 1000);
    return () => {
      unsubscribe();
      source.stop();
      gainNode.disconnect();
    };
  }

  function playToMicrophones(sound: Sound, startedAtMonotonicMs: number): () => void {
    const getPositionMs = (): number => sound.positionMs + performance.now() - startedAtMonotonicMs;
    const unsubscribe = channel.subscribe(({ type }) => {
      if (type !== 'microphoneOpened') return;
      channel.emit({ type: 'playing', sound: { ...sound, positionMs: getPositionMs() } });
    });

    function stopSound(): void {
      unsubscribe();
      removeEventListener('pagehide', stopSound);
      channel.emit({ type: 'stopped', soundId: sound.id, positionMs: getPositionMs() });
    }

    addEventListener('pagehide', stopSound);
    channel.emit({ type: 'playing', sound });
    return stopSound;
  }

  return ({ clip, isLooping }, positionMs) => {
    const startedAtMonotonicMs = performance.now();
    const { audioRoute, volume } = device.getState();
    const sound: Sound = {
      id: createUuid(),
      clip: environment.getState().isByteCorrupted ? corruptClip(clip) : clip,
      isLooping,
      gain: volume,
      positionMs,
    };
    const stopOnComputer = playOnComputer(sound);
    const stopAtMicrophones =
      audioRoute === 'loudspeaker' ? playToMicrophones(sound, startedAtMonotonicMs) : null;
    return () => {
      stopOnComputer();
      stopAtMicrophones?.();
    };
  };
}
