const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

interface MonoPcm {
  samples: Int16Array;
  sampleRateHz: number;
}

/** Returns the content of a mono 16-bit WAV file. */
export function encodeWav({ samples, sampleRateHz }: MonoPcm): Uint8Array {
  if (!Number.isInteger(sampleRateHz) || sampleRateHz <= 0) {
    throw new RangeError(`sampleRateHz must be a positive integer; received ${sampleRateHz}`);
  }
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const textEncoder = new TextEncoder();

  bytes.set(textEncoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(textEncoder.encode('WAVEfmt '), 8);
  header.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  header.setUint16(20, PCM_FORMAT_CODE, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(textEncoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);

  // One block copy: WAV is little-endian, as is every processor that iOS and Android support.
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}
