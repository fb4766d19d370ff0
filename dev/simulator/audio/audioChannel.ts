import type { Emitter } from '../../../src/core/createEmitter';
import { openChannel } from '../openChannel';
import type { Sound } from './createSoundMixer';

type AudioMessage =
  | { type: 'microphoneOpened' }
  | { type: 'playing'; sound: Sound }
  | { type: 'stopped'; soundId: string; positionMs: number };

/** Carries every loudspeaker's sound to every microphone, including that of the same phone. */
export function openAudioChannel(): Emitter<AudioMessage> {
  return openChannel('audio');
}
