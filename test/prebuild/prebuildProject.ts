import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src/i18n'];

/** Generates `android/` and `ios/` in a temporary copy of the project. Needs no SDK and no network. */
export function prebuildProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sos-beacon-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'), 'junction');

  function runExpoScript(scriptName, args) {
    return execFileSync(process.execPath, [require.resolve(`expo/bin/${scriptName}`), ...args], {
      cwd: directory,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }

  function runAutolinking(command, platform) {
    return JSON.parse(runExpoScript('autolinking', [command, '--platform', platform, '--json']));
  }

  runExpoScript('cli', ['prebuild', '--no-install']);
  const androidModules = runAutolinking('resolve', 'android').modules;
  const appleModules = runAutolinking('resolve', 'apple').modules;
  const reactNativeLibraries = Object.values(runAutolinking('react-native-config', 'android').dependencies);

  const libraryManifests = [
    ...androidModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...reactNativeLibraries.map(({ platforms }) => platforms.android.sourceDir),
  ]
    .flatMap((sourceDir) => ['main', 'release'].map((name) => `${sourceDir}/src/${name}/AndroidManifest.xml`))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));

  return {
    androidModuleNames: androidModules.map(({ packageName }) => packageName),
    appleModuleNames: appleModules.map(({ packageName }) => packageName),
    appDelegateSubscriberNames: appleModules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers),
    /** The release manifests of the linked npm packages and local modules. Maven libraries are not fetched. */
    libraryManifests,
    hasFile: (relativePath) => existsSync(path.join(directory, relativePath)),
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
