/** Mono samples from -1 to 1. The length and `sampleRateHz` may change between calls. */
export type SampleListener = (samples: Float32Array, sampleRateHz: number) => void;

export interface MicrophoneCapture {
  stop: () => void;
}

export interface Microphone {
  /** Needs the microphone permission. Capture restarts by itself after an interruption. */
  startCapture: (listener: SampleListener) => Promise<MicrophoneCapture>;
}
