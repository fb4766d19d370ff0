import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { encodeTransmission, type FrameSelection } from '../../src/core/acoustic/encodeTransmission';
import { encodeWav } from '../../src/core/encodeWav';
import { decodeRecording } from './acoustic/decodeRecording';
import { readWavFile } from './acoustic/readWavFile';
import { getErrorMessage, runCommandLine } from './commandLine';

const OUTPUT_RATE_HZ = 48_000;
const FRAME_SELECTIONS: readonly FrameSelection[] = ['basic', 'long-range', 'both'];
const USAGE = `Usage: npm run -s acoustic -- encode [--frame ${FRAME_SELECTIONS.join('|')}] --out FILE.wav TEXT
       npm run -s acoustic -- decode FILE.wav...`;

function runEncodeCommand(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    options: { frame: { type: 'string', default: 'both' }, out: { type: 'string' } },
    allowPositionals: true,
  });
  const frames = FRAME_SELECTIONS.find((selection) => selection === values.frame);
  if (!frames)
    throw new Error(`--frame must be one of ${FRAME_SELECTIONS.join(', ')}; received ${values.frame}`);
  const [text, ...extraArguments] = positionals;
  if (!values.out || text === undefined || extraArguments.length > 0) {
    throw new Error(`encode needs --out and exactly one TEXT argument\n${USAGE}`);
  }
  writeFileSync(values.out, encodeWav(encodeTransmission(text, frames, OUTPUT_RATE_HZ)));
}

/** An unreadable file sets the exit code, and the other files are still decoded. */
function runDecodeCommand(files: string[]): void {
  if (files.length === 0) throw new Error(`decode needs at least one FILE.wav argument\n${USAGE}`);
  for (const file of files) {
    try {
      console.log(JSON.stringify({ file, ...decodeRecording(readWavFile(file)) }));
    } catch (error) {
      console.error(`Cannot decode "${file}": ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

function runCommand([command, ...args]: string[]): void {
  if (command === 'encode') runEncodeCommand(args);
  else if (command === 'decode') runDecodeCommand(args);
  else if (command === '--help') console.log(USAGE);
  else throw new Error(USAGE);
}

void runCommandLine(runCommand);
