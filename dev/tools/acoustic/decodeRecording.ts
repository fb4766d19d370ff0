import { createAcousticReceiver } from '../../../src/core/acoustic/createAcousticReceiver';
import { getCpuTimeMs } from '../getCpuTimeMs';
import type { Recording } from './readWavFile';
import { formatStatusText } from './statusText';

const BUFFERS_PER_SECOND = 10;
/** A microphone keeps running after a frame, so a recording that ends with one is followed by silence. */
const TRAILING_BUFFER_COUNT = 40;

export interface DecodingResult {
  messages: string[];
  failureCount: number;
  cpuMs: number;
}

function splitIntoBuffers({ samples, sampleRateHz }: Recording): Float32Array[] {
  const bufferLength = Math.ceil(sampleRateHz / BUFFERS_PER_SECOND);
  const buffers = Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_, index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
  return [...buffers, ...new Array<Float32Array>(TRAILING_BUFFER_COUNT).fill(new Float32Array(bufferLength))];
}

/** Feeds the recording to a new receiver in 100 ms buffers. */
export function decodeRecording(recording: Recording): DecodingResult {
  const buffers = splitIntoBuffers(recording);
  const messages: string[] = [];
  let failureCount = 0;
  const startMs = getCpuTimeMs();
  const receiver = createAcousticReceiver((event) => {
    if (event.type === 'message') messages.push(event.text);
    if (event.type === 'status' && event.text === null) messages.push(formatStatusText(event.status));
    if (event.type === 'failure' || event.type === 'faint') failureCount++;
  });
  for (const buffer of buffers) receiver.pushSamples(buffer, recording.sampleRateHz);
  receiver.finishInput();
  return { messages, failureCount, cpuMs: Math.round(getCpuTimeMs() - startMs) };
}
