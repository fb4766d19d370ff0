// React reports a missing key, an update outside `act` or an invalid prop on the console only.
import { format } from 'node:util';

const warnings: string[] = [];

function recordWarning(...values: unknown[]) {
  warnings.push(format(...values));
}

console.error = recordWarning;
console.warn = recordWarning;

afterEach(() => {
  if (warnings.length === 0) return;
  throw new Error(`console.error or console.warn was called:\n${warnings.splice(0).join('\n')}`);
});
