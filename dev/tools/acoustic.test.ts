import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { readWavFile } from './acoustic/readWavFile';

/** Byte offsets in a WAV header. */
const SAMPLE_RATE_OFFSET = 24;
const DATA_SIZE_OFFSET = 40;

let directory;
let file;

function runTool(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'acoustic.ts'), ...args], {
    encoding: 'utf8',
  });
}

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'acoustic-'));
  file = join(directory, 'message.wav');
  runTool('encode', '--frame', 'both', '--out', file, 'HELP AT CAMP 2');
});

afterAll(() => rmSync(directory, { recursive: true }));

it('encodes at 48 kHz', () => {
  expect(readFileSync(file).readUInt32LE(SAMPLE_RATE_OFFSET)).toBe(48_000);
});

it('decodes a file to one JSON line', () => {
  expect(JSON.parse(runTool('decode', file).stdout)).toEqual({
    file,
    messages: ['HELP AT CAMP 2'],
    failureCount: 0,
    cpuMs: expect.any(Number),
  });
});

describe('a beacon loop', () => {
  let beaconFile;

  beforeAll(() => {
    beaconFile = join(directory, 'beacon.wav');
    runTool('encode', '--frame', 'beacon', '--out', beaconFile, 'Injured @46.56037,7.83851');
  });

  it('lasts one period', () => {
    expect(readFileSync(beaconFile).readUInt32LE(DATA_SIZE_OFFSET) / 2 / 48_000).toBe(29.9);
  });

  it('decodes to the text that was encoded', () => {
    expect(JSON.parse(runTool('decode', beaconFile).stdout).messages).toEqual(['Injured @46.56037,7.83851']);
  });

  it('refuses a text that is not a template', () => {
    expect(
      runTool('encode', '--frame', 'beacon', '--out', join(directory, 'refused.wav'), 'Help'),
    ).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('must be SOS, Injured, Lost or Safe'),
    });
  });
});

it('mixes the channels of a stereo file', () => {
  const stereoFile = join(directory, 'stereo.wav');
  const wav = new WaveFile();
  wav.fromScratch(2, 48_000, '32f', [Float32Array.of(0, 0.5), Float32Array.of(1, -0.25)]);
  writeFileSync(stereoFile, wav.toBuffer());

  expect(Array.from(readWavFile(stereoFile).samples)).toEqual([0.5, 0.125]);
});

it('names the character that it cannot encode', () => {
  expect(runTool('encode', '--out', join(directory, 'refused.wav'), 'Hütte')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('contains "ü" (U+00FC)'),
  });
});

it('names an unreadable file and decodes the others', () => {
  expect(runTool('decode', join(directory, 'missing.wav'), file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('missing.wav'),
    stdout: expect.stringContaining('HELP AT CAMP 2'),
  });
});
