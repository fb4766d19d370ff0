import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectLicences } from './collectLicences';
import { readPhoneBundles } from './readPhoneBundles';

const OUTPUT_PATH = path.join(__dirname, '../../src/screens/licences/licences.json');

const licences = collectLicences(readPhoneBundles().flatMap(({ sources }) => sources));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
