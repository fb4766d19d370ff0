// Checks the exported bundles: no development code, bytecode within the size budget, and every licence listed.
import { isDeepStrictEqual } from 'node:util';
import licences from '../../src/screens/licences/licences.json';
import { collectLicences } from './collectLicences';
import { type PhoneBundle, readPhoneBundles } from './readPhoneBundles';

const MAX_BYTECODE_BYTE_COUNT = 6_500_000;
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

const bundles = readPhoneBundles();
const errors = bundles.flatMap(checkBundle);
if (!isDeepStrictEqual(licences, collectLicences(bundles.flatMap(({ sources }) => sources)))) {
  errors.push('licences.json differs from the bundled packages; run `npm run licences`');
}
errors.forEach((error) => console.error(error));
process.exitCode = errors.length === 0 ? 0 : 1;
