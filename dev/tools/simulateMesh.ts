import { readFile } from 'node:fs/promises';
import { simulateTrace } from '../meshSimulation/simulateTrace';
import { parseTrace } from '../meshSimulation/trace';

async function printSimulation([tracePath, ...extraArguments]: string[]): Promise<void> {
  if (tracePath === undefined || tracePath === '--help' || extraArguments.length > 0) {
    throw new Error('usage: npm run -s simulate:mesh -- TRACE.json');
  }
  const trace = parseTrace(new TextDecoder().decode(await readFile(tracePath)));
  console.log(JSON.stringify(await simulateTrace(trace)));
}

printSimulation(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error && !error.cause ? error.message : error);
  process.exitCode = 1;
});
