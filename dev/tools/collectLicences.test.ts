import packageJson from '../../package.json';
import licences from '../../src/screens/licences/licences.json';
import { collectLicences } from './collectLicences';

describe('licences.json (update it with `npm run licences`)', () => {
  it('names the font and every dependency once', () => {
    const expectedNames = ['JetBrains Mono', ...Object.keys(packageJson.dependencies)];

    expect(licences.flatMap(({ names }) => names).sort()).toEqual(expectedNames.sort());
  });

  it('holds the texts of the installed versions', () => {
    expect(licences).toEqual(collectLicences());
  });
});
