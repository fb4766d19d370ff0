import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export interface PhoneBundle {
  platform: string;
  bytecodeByteCount: number;
  /** The path of each module, relative to the project directory. */
  sources: string[];
}

function readPhoneBundle(platform: string): PhoneBundle {
  const directory = path.join('dist/_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bytecodeName === undefined) throw new Error(`${directory} contains no Hermes bytecode`);

  const bytecodePath = path.join(directory, bytecodeName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };
  return {
    platform,
    bytecodeByteCount: statSync(bytecodePath).size,
    sources: sources.map((source) => source.replace(/^\//, '')),
  };
}

/** Reads the output of `npm run export:bundles`. */
export function readPhoneBundles(): PhoneBundle[] {
  return ['ios', 'android'].map(readPhoneBundle);
}
