// Checks the exported bundles: no development code, bytecode within the size budget, and every licence listed.
import { isDeepStrictEqual } from 'node:util';
import licences from '../../src/screens/licences/licences.json';
import { collectLicences, type Licence } from './collectLicences';
import { type PhoneBundle, readPhoneBundles } from './readPhoneBundles';

const MAX_BYTECODE_BYTE_COUNT = 9_000_000;
const DEVELOPMENT_SOURCE =
  /^(dev|test|benchmarks)\/|\.test\.tsx?$|node_modules\/(sql\.js|jsqr|react-native-web)\//;

function checkBundle({ platform, bytecodeByteCount, sources }: PhoneBundle): string[] {
  console.log(`${platform}: ${bytecodeByteCount} bytes of bytecode from ${sources.length} modules`);

  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `the ${platform} bundle contains ${source}`);
  if (!sources.includes('src/adapters/createDevicePorts.ts')) {
    errors.push(`the ${platform} bundle lacks src/adapters/createDevicePorts.ts`);
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    errors.push(
      `the ${platform} bytecode must be at most ${MAX_BYTECODE_BYTE_COUNT} bytes; received ${bytecodeByteCount}`,
    );
  }
  return errors;
}

function listMissingNames(actual: Licence[], expected: Licence[]): string[] {
  return expected
    .filter((licence) => !actual.some((candidate) => isDeepStrictEqual(candidate, licence)))
    .flatMap(({ names }) => names);
}

function checkLicences(sources: string[]): string[] {
  const bundledLicences = collectLicences(sources);
  const differingNames = new Set([
    ...listMissingNames(licences, bundledLicences),
    ...listMissingNames(bundledLicences, licences),
  ]);
  if (differingNames.size === 0) return [];
  return [`licences.json is out of date for ${[...differingNames].join(', ')}; run \`npm run licences\``];
}

const bundles = readPhoneBundles();
const errors = [...bundles.flatMap(checkBundle), ...checkLicences(bundles.flatMap(({ sources }) => sources))];
errors.forEach((error) => console.error(error));
process.exitCode = errors.length === 0 ? 0 : 1;
