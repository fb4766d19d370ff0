/** Posts the first input channel in buffers of `processorOptions.sampleCount` samples. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.buffer = new Float32Array(processorOptions.sampleCount);
    this.writeIndex = 0;
  }

  process([channels]) {
    for (const sample of channels[0] ?? []) {
      this.buffer[this.writeIndex] = sample;
      this.writeIndex = (this.writeIndex + 1) % this.buffer.length;
      if (this.writeIndex === 0) this.port.postMessage(this.buffer);
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
