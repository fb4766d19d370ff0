import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
/** Greedy, so that it matches the innermost package of a nested installation. */
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

export interface Licence {
  /** The works that share `paragraphs`. */
  names: string[];
  spdxId: string;
  /** Hermes stores equal strings once, so the paragraphs that licences share add no bytecode. */
  paragraphs: string[];
}

interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at a phone's width. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

/** Returns the licence and the author that the manifest states, for a package without a licence file. */
function describeManifestLicence({ license, author }: Manifest): string[] {
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return authorName ? [`${license} License`, `© ${authorName}`] : [`${license} License`];
}

function readPackageLicence(packageDirectory: string): Licence {
  const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
  const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
  const paragraphs = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .flatMap((fileName) => readParagraphs(path.join(directory, fileName)));
  return {
    names: [manifest.name],
    spdxId: manifest.license,
    paragraphs: paragraphs.length > 0 ? paragraphs : describeManifestLicence(manifest),
  };
}

/** Direct dependencies come first. They are all listed, because some contain only native code. */
function listPackageDirectories(sources: string[]): string[] {
  const directDirectories = Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}`);
  const bundledDirectories = sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []).sort();
  return [...new Set([...directDirectories, ...bundledDirectories])];
}

/**
 * Returns the licences of the font, of each direct dependency and of each package that contains one of
 * `sources`, with equal texts merged.
 */
export function collectLicences(sources: string[]): Licence[] {
  const fontParagraphs = readParagraphs(path.join(PROJECT_DIRECTORY, 'assets/fonts/OFL.txt'));
  const licences: Licence[] = [{ names: ['JetBrains Mono'], spdxId: 'OFL-1.1', paragraphs: fontParagraphs }];
  for (const licence of listPackageDirectories(sources).map(readPackageLicence)) {
    const equalLicence = licences.find(({ paragraphs }) => isDeepStrictEqual(paragraphs, licence.paragraphs));
    if (equalLicence) equalLicence.names = [...new Set([...equalLicence.names, ...licence.names])];
    else licences.push(licence);
  }
  return licences;
}
