import FFT from 'fft.js';
import { getPeriodMs, getPulses } from './pattern';
import { SOUND_IDS } from './sounds';
import { getSignalPattern, normalizeSignal, renderSignal } from './soundSignal';

const SAMPLES_PER_MS = 24;

const SIGNALS = [
  ...SOUND_IDS.map((id) => ({ kind: 'sound', id })),
  { kind: 'cpr', mode: '30:2' },
  { kind: 'tone', frequencyHz: 200 },
  { kind: 'tone', frequencyHz: 8000 },
  { kind: 'metronome', tempoBpm: 20 },
  { kind: 'metronome', tempoBpm: 277 },
];

const renderSound = (id) => renderSignal({ kind: 'sound', id }).samples;

function sliceSamples(samples, startMs, durationMs) {
  return samples.subarray(startMs * SAMPLES_PER_MS, (startMs + durationMs) * SAMPLES_PER_MS);
}

function measurePeak(samples) {
  return samples.reduce((peak, sample) => (sample > peak || -sample > peak ? Math.abs(sample) : peak), 0);
}

/** From the first and last rising zero crossings, linearly interpolated. */
function measureFrequencyHz(samples) {
  const crossings = [];
  for (let index = 1; index < samples.length; index++) {
    const [previous, current] = [samples[index - 1], samples[index]];
    if (previous < 0 && current >= 0) crossings.push(index - current / (current - previous));
  }
  return ((crossings.length - 1) * SAMPLES_PER_MS * 1000) / (crossings.at(-1) - crossings[0]);
}

/** Returns the runs of non-zero samples that are at least 5 ms apart. */
function measurePulses(samples) {
  const runs = [];
  samples.forEach((sample, index) => {
    if (sample === 0) return;
    const run = runs[runs.length - 1];
    if (run && index - run.endIndex < 5 * SAMPLES_PER_MS) run.endIndex = index;
    else runs.push({ startIndex: index, endIndex: index });
  });
  return runs.map(({ startIndex, endIndex }) => ({
    startMs: Math.round(startIndex / SAMPLES_PER_MS),
    durationMs: Math.round((endIndex - startIndex) / SAMPLES_PER_MS),
  }));
}

/** The share of the energy of the first 2.7 s that lies between two frequencies, under a Hann window. */
function measureBandLevelDb(samples, lowHz, highHz) {
  const size = 65_536;
  const input = Array.from(samples.subarray(0, size), (sample, index) => {
    return sample * Math.sin((Math.PI * index) / size) ** 2;
  });
  const fft = new FFT(size);
  const spectrum = fft.createComplexArray();
  fft.realTransform(spectrum, input);
  let [bandEnergy, totalEnergy] = [0, 0];
  for (let bin = 0; bin < size / 2; bin++) {
    const energy = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    const frequencyHz = (bin * SAMPLES_PER_MS * 1000) / size;
    totalEnergy += energy;
    if (frequencyHz >= lowHz && frequencyHz <= highHz) bandEnergy += energy;
  }
  return 10 * Math.log10(bandEnergy / totalEnergy);
}

describe.each(SIGNALS)('the loop of %j', (signal) => {
  const { samples } = renderSignal(signal);

  it('peaks at -1 dBFS', () => {
    expect(20 * Math.log10(measurePeak(samples) / 32_767)).toBeCloseTo(-1, 2);
  });

  it('is below 1% of full scale on both sides of the loop point', () => {
    expect(measurePeak(Int16Array.of(...samples.slice(-6), ...samples.slice(0, 6)))).toBeLessThan(328);
  });

  it('has less than -60 dB of its energy above 9 kHz', () => {
    expect(measureBandLevelDb(samples, 9000, 12_000)).toBeLessThan(-60);
  });

  it('contains a whole number of periods', () => {
    const periodCount = samples.length / SAMPLES_PER_MS / getPeriodMs(getSignalPattern(signal));

    expect(periodCount).toBeCloseTo(Math.round(periodCount), 4);
  });
});

describe('timing', () => {
  it.each(SOUND_IDS.filter((id) => id !== 'siren'))('%s sounds where its pattern is on', (id) => {
    const pattern = getSignalPattern({ kind: 'sound', id });
    const expectedPulses = getPulses(pattern);

    const pulses = measurePulses(sliceSamples(renderSound(id), 0, getPeriodMs(pattern)));

    expect(pulses).toEqual(expectedPulses);
  });

  it('gives the rescue whistle three 2 s blasts, 1 s apart', () => {
    expect(measurePulses(renderSound('rescue-whistle'))).toEqual([
      { startMs: 0, durationMs: 2000 },
      { startMs: 3000, durationMs: 2000 },
      { startMs: 6000, durationMs: 2000 },
    ]);
  });

  it('plays the siren without a gap', () => {
    expect(measurePulses(renderSound('siren'))).toEqual([{ startMs: 0, durationMs: 20_000 }]);
  });

  it('reaches full level 5 ms into a pulse', () => {
    const samples = renderSound('morse-sos');

    expect(measurePeak(sliceSamples(samples, 0, 2.5))).toBeLessThan(15_000);
    expect(measurePeak(sliceSamples(samples, 5, 1))).toBeGreaterThan(28_500);
  });

  it('renders hands-only CPR as a loop of 120 s', () => {
    expect(renderSound('cpr-pacer').length / SAMPLES_PER_MS).toBe(120_000);
  });

  it('paces hands-only CPR with 100 even beats a minute', () => {
    const startTimesMs = measurePulses(renderSound('cpr-pacer')).map((pulse) => pulse.startMs);

    expect(startTimesMs).toEqual(Array.from({ length: 200 }, (_, index) => index * 600));
  });

  it('pauses 30:2 CPR for 6 s after the 30th beat', () => {
    const pulses = measurePulses(renderSignal({ kind: 'cpr', mode: '30:2' }).samples);

    expect(pulses.slice(28, 32).map((pulse) => pulse.startMs)).toEqual([16_800, 17_400, 24_000, 24_600]);
  });

  it.each([20, 97, 300])('plays %i metronome beats a minute', (tempoBpm) => {
    const { samples } = renderSignal({ kind: 'metronome', tempoBpm });

    expect(measurePulses(sliceSamples(samples, 0, 60_000))).toHaveLength(tempoBpm);
  });
});

describe('frequency', () => {
  it.each([
    ['rescue-whistle', 100, 1000, 3000],
    ['alpine-distress', 100, 800, 3000],
    ['morse-sos', 10, 180, 2500],
    ['personal-alarm', 7, 10, 2075],
    ['personal-alarm', 223, 10, 3425],
    ['siren', 3980, 40, 900],
    ['siren', 1980, 40, 2800],
    ['low-horn', 100, 1000, 520],
    ['high-frequency-alert', 10, 230, 3500],
    ['high-frequency-alert', 260, 230, 4500],
    ['cpr-pacer', 10, 40, 1500],
  ])('%s from %i ms for %i ms is within 0.5%% of %i Hz', (id, startMs, durationMs, expectedHz) => {
    const frequencyHz = measureFrequencyHz(sliceSamples(renderSound(id), startMs, durationMs));

    expect(Math.abs(frequencyHz / expectedHz - 1)).toBeLessThan(0.005);
  });

  it.each([
    ['hands-only', 114_000, 119_400],
    ['30:2', 108_000, 113_400],
  ])('raises the %s beats from %i ms to %i ms as the swap cue', (mode, firstStartMs, lastStartMs) => {
    const { samples } = renderSignal({ kind: 'cpr', mode });

    const raisedStartTimesMs = measurePulses(samples)
      .map(({ startMs }) => startMs)
      .filter((startMs) => measureFrequencyHz(sliceSamples(samples, startMs + 10, 40)) > 2900);

    expect(raisedStartTimesMs).toHaveLength(10);
    expect([raisedStartTimesMs[0], raisedStartTimesMs[9]]).toEqual([firstStartMs, lastStartMs]);
  });

  it('modulates the whistle by 150 Hz', () => {
    const frequencyHz = measureFrequencyHz(sliceSamples(renderSound('rescue-whistle'), 48, 4));

    expect(Math.abs(frequencyHz - 3150)).toBeLessThan(10);
  });

  it('gives the horn a third harmonic', () => {
    expect(measureBandLevelDb(renderSound('low-horn'), 1540, 1580)).toBeGreaterThan(-12);
  });

  it('gives the horn no second harmonic', () => {
    expect(measureBandLevelDb(renderSound('low-horn'), 1020, 1060)).toBeLessThan(-60);
  });

  it.each([200, 441, 7993])('plays a tone of %i Hz', (frequencyHz) => {
    const { samples } = renderSignal({ kind: 'tone', frequencyHz });

    expect(measureFrequencyHz(sliceSamples(samples, 500, 2000))).toBeCloseTo(frequencyHz, 0);
  });
});

describe('normalizeSignal', () => {
  it('represents the CPR pacer as hands-only CPR', () => {
    expect(normalizeSignal({ kind: 'sound', id: 'cpr-pacer' })).toEqual({ kind: 'cpr', mode: 'hands-only' });
  });

  it('rounds a frequency', () => {
    expect(normalizeSignal({ kind: 'tone', frequencyHz: 440.4 })).toEqual({ kind: 'tone', frequencyHz: 440 });
  });

  it('clamps a tempo', () => {
    expect(normalizeSignal({ kind: 'metronome', tempoBpm: 0 })).toEqual({ kind: 'metronome', tempoBpm: 20 });
  });

  it('rejects NaN', () => {
    expect(() => normalizeSignal({ kind: 'tone', frequencyHz: NaN })).toThrow(RangeError);
  });
});
