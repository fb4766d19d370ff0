import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectLicences } from './collectLicences';

const OUTPUT_PATH = path.join(__dirname, '../../src/screens/licences/licences.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicences(), null, 2)}\n`);
