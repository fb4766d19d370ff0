import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readWavFile } from './acoustic/readWavFile';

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
  expect(readWavFile(file).sampleRateHz).toBe(48_000);
});

it('decodes a file to one JSON line', () => {
  expect(JSON.parse(runTool('decode', file).stdout)).toEqual({
    file,
    messages: ['HELP AT CAMP 2'],
    failureCount: 0,
    cpuMs: expect.any(Number),
  });
});

it('names an unreadable file and decodes the others', () => {
  expect(runTool('decode', join(directory, 'missing.wav'), file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('missing.wav'),
    stdout: expect.stringContaining('HELP AT CAMP 2'),
  });
});
