import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createBeaconLoop } from '../../src/core/acoustic/beaconLoop';
import {
  encodeTransmission,
  getTextFrames,
  renderFrames,
  type Transmission,
} from '../../src/core/acoustic/encodeTransmission';
import { getStatusFrameTones } from '../../src/core/acoustic/status/statusFrame';
import type { Status } from '../../src/core/acoustic/status/statusPayload';
import { encodeWav } from '../../src/core/encodeWav';
import { decodeRecording } from './acoustic/decodeRecording';
import { readWavFile } from './acoustic/readWavFile';
import { parseStatusText } from './acoustic/statusText';
import { getErrorMessage, runCommandLine } from './commandLine';

const OUTPUT_RATE_HZ = 48_000;
const ENCODERS = new Map<string, (text: string) => Transmission>([
  ['basic', (text) => encodeTransmission(text, 'basic', OUTPUT_RATE_HZ)],
  ['long-range', (text) => encodeTransmission(text, 'long-range', OUTPUT_RATE_HZ)],
  ['both', (text) => encodeTransmission(text, 'both', OUTPUT_RATE_HZ)],
  ['status', (text) => renderFrames([getStatusFrameTones(parseTemplateStatus(text))], OUTPUT_RATE_HZ)],
  [
    'all',
    (text) =>
      renderFrames([...getTextFrames(text), getStatusFrameTones(parseStatusText(text))], OUTPUT_RATE_HZ),
  ],
  [
    'beacon',
    (text) => createBeaconLoop('rescue-whistle', parseTemplateStatus(text)).renderClip(OUTPUT_RATE_HZ),
  ],
]);
const FRAME_SELECTIONS = [...ENCODERS.keys()];
const USAGE = `Usage: npm run -s acoustic -- encode [--frame ${FRAME_SELECTIONS.join('|')}] --out FILE.wav TEXT
       npm run -s acoustic -- decode FILE.wav...`;

function parseTemplateStatus(text: string): Status {
  const status = parseStatusText(text);
  if (status.templateId !== null) return status;
  throw new Error(
    `TEXT of a status frame must be SOS, Injured, Lost or Safe, and may end in " @LAT,LON" with five decimals; received "${text}"`,
  );
}

function runEncodeCommand(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    options: { frame: { type: 'string', default: 'both' }, out: { type: 'string' } },
    allowPositionals: true,
  });
  const encodeText = ENCODERS.get(values.frame);
  if (!encodeText)
    throw new Error(`--frame must be one of ${FRAME_SELECTIONS.join(', ')}; received ${values.frame}`);
  const [text, ...extraArguments] = positionals;
  if (!values.out || text === undefined || extraArguments.length > 0) {
    throw new Error(`encode needs --out and exactly one TEXT argument\n${USAGE}`);
  }
  writeFileSync(values.out, encodeWav(encodeText(text)));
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
