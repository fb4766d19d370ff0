import { readFileSync } from 'node:fs';
import { simulateTrace } from '../meshSimulation/simulateTrace';
import { parseTrace, type Trace } from '../meshSimulation/trace';
import { getErrorMessage, runCommandLine } from './commandLine';

const USAGE = 'Usage: npm run -s simulate:mesh -- TRACE.json';

function readTrace(tracePath: string): Trace {
  try {
    // Unlike the `utf8` option, TextDecoder removes a byte order mark.
    return parseTrace(new TextDecoder().decode(readFileSync(tracePath)));
  } catch (error) {
    throw new Error(`Cannot read the trace "${tracePath}": ${getErrorMessage(error)}`);
  }
}

async function runCommand([tracePath, ...extraArguments]: string[]): Promise<void> {
  if (tracePath === undefined || extraArguments.length > 0) throw new Error(USAGE);
  if (tracePath === '--help') console.log(USAGE);
  else console.log(JSON.stringify(await simulateTrace(readTrace(tracePath))));
}

void runCommandLine(runCommand);
