import type { SampleListener } from '../../../src/ports/Microphone';
import type { Unsubscribe } from '../../../src/ports/Unsubscribe';
import { BUFFER_SAMPLE_COUNT, MICROPHONE_SAMPLE_RATE_HZ } from './createSoundMixer';

/** Voice processing is off, because it removes steady tones. */
export async function captureComputerMicrophone(listener: SampleListener): Promise<Unsubscribe> {
  const mediaStream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext({ sampleRate: MICROPHONE_SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule('/microphoneProcessor.js');
  const processor = new AudioWorkletNode(context, 'microphone', {
    numberOfOutputs: 0,
    processorOptions: { sampleCount: BUFFER_SAMPLE_COUNT },
  });
  processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) => listener(data, context.sampleRate);
  context.createMediaStreamSource(mediaStream).connect(processor);

  return () => {
    processor.port.onmessage = null;
    for (const track of mediaStream.getTracks()) track.stop();
    void context.close();
  };
}
