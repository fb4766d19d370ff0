import packageJson from '../../package.json';
import { collectLicences } from './collectLicences';

function findLicence(name, sources) {
  return collectLicences(sources).find(({ names }) => names.includes(name));
}

it('names the font and every direct dependency once', () => {
  const expectedNames = ['JetBrains Mono', ...Object.keys(packageJson.dependencies)];

  const licences = collectLicences(['src/AppRoot.tsx', 'node_modules/react/index.js']);

  expect(licences.flatMap(({ names }) => names).sort()).toEqual(expectedNames.sort());
});

it('contains the copyright notice of a bundled indirect dependency', () => {
  const licence = findLicence('nanoid', ['node_modules/nanoid/non-secure/index.js']);

  expect(licence.paragraphs).toContain('Copyright 2017 Andrey Sitnik <andrey@sitnik.ru>');
});

it('attributes a module of a nested installation to the innermost package', () => {
  const licence = findLicence('semver', [
    'node_modules/react-native-reanimated/node_modules/semver/index.js',
  ]);

  expect(licence.spdxId).toBe('ISC');
});

it('states the licence of the manifest for a package without a licence file', () => {
  const name = '@react-native/normalize-colors';

  expect(findLicence(name, [`node_modules/${name}/index.js`]).paragraphs).toEqual(['MIT License']);
});
