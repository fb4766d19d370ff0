// Checks the output of `expo export --source-maps`: no development code, and bytecode within the size budget.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTE_COUNT = 6_500_000;
const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|benchmarks)\/|\.test\.tsx?$|node_modules\/(sql\.js|jsqr|react-native-web)\//;

function checkBundle(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bytecodeName === undefined) return [`${directory} contains no Hermes bytecode`];

  const bytecodePath = path.join(directory, bytecodeName);
  const byteCount = statSync(bytecodePath).size;
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);

  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `the ${platform} bundle contains ${source}`);
  if (!sources.some((source) => /^\/?src\/adapters\/createDevicePorts\.ts$/.test(source))) {
    errors.push(`the ${platform} bundle lacks src/adapters/createDevicePorts.ts`);
  }
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    errors.push(
      `the ${platform} bytecode must be at most ${MAX_BYTECODE_BYTE_COUNT} bytes; received ${byteCount}`,
    );
  }
  return errors;
}

const errors = ['ios', 'android'].flatMap(checkBundle);
errors.forEach((error) => console.error(error));
process.exitCode = errors.length === 0 ? 0 : 1;
