import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

interface Licence {
  /** The works that share `text`. */
  names: string[];
  spdxId: string;
  text: string;
}

interface Manifest {
  license: string;
  author?: string | { name: string };
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at a phone's width. */
function readLicenceText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

/** For a package without a licence file, the text is the licence and the author that its manifest states. */
function readPackageLicence(name: string): Licence {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const { license, author } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  ) as Manifest;
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const authorName = (typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name) ?? name;
  const text = fileName
    ? readLicenceText(path.join(directory, fileName))
    : `${license} License\n\n© ${authorName}`;
  return { names: [name], spdxId: license, text };
}

/** Returns the licences of the font and of each direct dependency, with equal texts merged. */
export function collectLicences(): Licence[] {
  const fontText = readLicenceText(path.join(PROJECT_DIRECTORY, 'assets/fonts/OFL.txt'));
  const licences: Licence[] = [{ names: ['JetBrains Mono'], spdxId: 'OFL-1.1', text: fontText }];
  for (const licence of Object.keys(packageJson.dependencies).map(readPackageLicence)) {
    const equalLicence = licences.find(({ text }) => text === licence.text);
    if (equalLicence) equalLicence.names.push(...licence.names);
    else licences.push(licence);
  }
  return licences;
}
