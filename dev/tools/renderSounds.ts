import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeWav } from '../../src/core/encodeWav';
import { SOUND_IDS } from '../../src/core/signal/sounds';
import { renderSignal } from '../../src/core/signal/soundSignal';
import { getErrorMessage } from './commandLine';

const USAGE = 'Usage: npm run -s render:sounds -- DIRECTORY\nWrites the loop of each sound as <id>.wav.';

function writeSounds(outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const id of SOUND_IDS) {
    const outputPath = join(outputDirectory, `${id}.wav`);
    writeFileSync(outputPath, encodeWav(renderSignal({ kind: 'sound', id })));
    console.log(outputPath);
  }
}

function runCommand([outputDirectory, ...extraArguments]: string[]): number {
  if (outputDirectory === '--help') {
    console.log(USAGE);
    return 0;
  }
  if (!outputDirectory || outputDirectory.startsWith('-') || extraArguments.length > 0) {
    console.error(USAGE);
    return 2;
  }
  try {
    writeSounds(outputDirectory);
    return 0;
  } catch (error) {
    console.error(`Cannot write to DIRECTORY "${outputDirectory}": ${getErrorMessage(error)}`);
    return 1;
  }
}

process.exitCode = runCommand(process.argv.slice(2));
