import { WaveFile } from 'wavefile';
import { encodeWav } from './encodeWav';

it('writes the same bytes as an independent WAV encoder', () => {
  const samples = Int16Array.of(0, 1, -1, 32767, -32768);
  const expectedFile = new WaveFile();
  expectedFile.fromScratch(1, 22050, '16', samples);

  expect([...encodeWav({ samples, sampleRateHz: 22050 })]).toEqual([...expectedFile.toBuffer()]);
});

it('writes only the samples within a view', () => {
  const samples = Int16Array.of(1, 2, 3, 4).subarray(1, 3);

  expect([...encodeWav({ samples, sampleRateHz: 8000 }).subarray(44)]).toEqual([2, 0, 3, 0]);
});

it.each([0, 44100.5, NaN])('rejects sampleRateHz %p', (sampleRateHz) => {
  expect(() => encodeWav({ samples: new Int16Array(1), sampleRateHz })).toThrow(
    `sampleRateHz must be a positive integer; received ${sampleRateHz}`,
  );
});
