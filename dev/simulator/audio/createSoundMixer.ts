import type { AudioClip } from '../../../src/ports/AudioOutput';

export const MICROPHONE_SAMPLE_RATE_HZ = 48_000;
export const BUFFER_DURATION_MS = 100;
export const BUFFER_SAMPLE_COUNT = (MICROPHONE_SAMPLE_RATE_HZ * BUFFER_DURATION_MS) / 1000;
export const INT16_FULL_SCALE = 32_768;

/** Uniform noise from -1 to 1 has an RMS amplitude of 1 / √3. */
const UNIFORM_PEAK_TO_RMS = Math.sqrt(3);

export interface Sound {
  id: string;
  clip: AudioClip;
  isLooping: boolean;
  /** From 0 to 1. */
  gain: number;
  /** The time since the start of the clip. It keeps increasing past the loop point. */
  positionMs: number;
}

export interface SoundMixer {
  /** Ignores a sound whose id is already playing. */
  addSound: (sound: Sound) => void;
  /** The sound plays on up to `positionMs`, so that message latency never truncates it. */
  endSound: (soundId: string, positionMs: number) => void;
  /** Returns the next buffer: every sound plus white noise of RMS amplitude `noiseLevel`. */
  renderBuffer: (noiseLevel: number) => Float32Array;
}

interface ActiveSound extends Sound {
  endPositionMs: number;
}

/** Resamples by linear interpolation. */
function getAmplitude(sound: ActiveSound, offsetMs: number): number {
  const positionMs = sound.positionMs + offsetMs;
  if (positionMs >= sound.endPositionMs) return 0;
  const { samples, sampleRateHz } = sound.clip;
  const elapsedSamples = (positionMs * sampleRateHz) / 1000;
  const position = sound.isLooping ? elapsedSamples % samples.length : elapsedSamples;
  const index = Math.floor(position);
  const current = samples[index] ?? 0;
  const next = samples[index + 1] ?? 0;
  return (sound.gain * (current + (next - current) * (position - index))) / INT16_FULL_SCALE;
}

export function createSoundMixer(): SoundMixer {
  let sounds: ActiveSound[] = [];

  function mixSample(index: number, noiseLevel: number): number {
    const offsetMs = (index * 1000) / MICROPHONE_SAMPLE_RATE_HZ;
    const noise = (Math.random() * 2 - 1) * noiseLevel * UNIFORM_PEAK_TO_RMS;
    const amplitude = sounds.reduce((sum, sound) => sum + getAmplitude(sound, offsetMs), noise);
    return Math.max(-1, Math.min(1, amplitude));
  }

  return {
    addSound: (sound) => {
      if (sounds.every(({ id }) => id !== sound.id)) sounds.push({ ...sound, endPositionMs: Infinity });
    },
    endSound: (soundId, positionMs) => {
      const sound = sounds.find(({ id }) => id === soundId);
      if (sound) sound.endPositionMs = positionMs;
    },
    renderBuffer: (noiseLevel) => {
      const buffer = new Float32Array(BUFFER_SAMPLE_COUNT).map((_, index) => mixSample(index, noiseLevel));
      for (const sound of sounds) sound.positionMs += BUFFER_DURATION_MS;
      sounds = sounds.filter((sound) => sound.positionMs < sound.endPositionMs);
      return buffer;
    },
  };
}
