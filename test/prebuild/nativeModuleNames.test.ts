import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findCaptures } from './findCaptures';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Concatenates the files of a module whose names end with `suffix`. */
function readSource(moduleName, suffix) {
  const directory = path.join(PROJECT_DIRECTORY, 'modules', moduleName);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

function sortNames(names) {
  return [...new Set(names)].sort();
}

/** Returns the methods that the binding declares for `platform`: untagged, or tagged `@platform` with it. */
function getBindingMethods(binding, platform) {
  const methods = [...binding.matchAll(/(?:@platform (\w+)\s+\*\/\n)? {2}(\w+)\([^)]*\): (Promise)?.*;/g)];
  return methods
    .filter(([, taggedPlatform = platform]) => taggedPlatform === platform)
    .map(([, , name, promise]) => ({ name, isAsync: promise !== undefined }));
}

describe.each([
  ['background-timers', 'android', '.kt'],
  ['backup-exclusion', 'ios', '.swift'],
  ['bluetooth-radio', 'ios', '.swift'],
  ['bluetooth-radio', 'android', '.kt'],
  ['boot-clock', 'ios', '.swift'],
  ['boot-clock', 'android', '.kt'],
  ['nearby-mesh', 'ios', '.swift'],
  ['nearby-mesh', 'android', '.kt'],
  ['notifier', 'ios', '.swift'],
  ['notifier', 'android', '.kt'],
  ['permission-reset', 'android', '.kt'],
  ['system-volume', 'ios', '.swift'],
  ['system-volume', 'android', '.kt'],
  ['torch', 'ios', '.swift'],
  ['torch', 'android', '.kt'],
])('%s on %s', (moduleName, platform, extension) => {
  const binding = readSource(moduleName, 'index.ts');
  const source = readSource(moduleName, `Module${extension}`);
  const bindingEventNames = sortNames(findCaptures(binding, /^ {2}(on\w+): \(/gm));

  it('has the module name that the binding requires', () => {
    const [bindingName] = findCaptures(binding, /NativeModule<\w+>\('(\w+)'\)/g);

    expect(findCaptures(source, /\bName\("(\w+)"\)/g)).toEqual([bindingName]);
  });

  it('defines the functions of the binding, with the same synchrony', () => {
    const functions = [...source.matchAll(/\b(Async)?Function(?:<.+>)?\("(\w+)"\)/g)].map(
      ([, prefix, name]) => ({
        name,
        isAsync: prefix !== undefined,
      }),
    );

    expect(functions).not.toEqual([]);
    expect(functions).toEqual(getBindingMethods(binding, platform));
  });

  it('declares the events of the binding', () => {
    const declarations = findCaptures(source, /\bEvents\((.+)\)/g).join();

    expect(sortNames(findCaptures(declarations, /"(\w+)"/g))).toEqual(bindingEventNames);
  });

  it('sends the events of the binding', () => {
    expect(sortNames(findCaptures(source, /sendEvent\("(\w+)"/g))).toEqual(bindingEventNames);
  });
});

describe('nearby-mesh status values', () => {
  const [statusType] = findCaptures(readSource('nearby-mesh', 'index.ts'), /type MeshStatus =([^;]+);/g);
  const bindingStatuses = findCaptures(statusType, /'([\w-]+)'/g);

  it('are those of the binding on Android', () => {
    expect(findCaptures(readSource('nearby-mesh', 'MeshEvent.kt'), /"([\w-]+)"/g)).toEqual(bindingStatuses);
  });

  it('are a subset of those of the binding on iOS', () => {
    const statuses = findCaptures(readSource('nearby-mesh', 'MeshEvent.swift'), /"([\w-]+)"/g);

    expect(statuses).toEqual(['stopped', 'running', 'permission-refused', 'failed']);
    expect(bindingStatuses).toEqual(expect.arrayContaining(statuses));
  });
});

describe.each([
  ['RadioEvent.swift', ['location-off', 'scan']],
  ['RadioEvent.kt', []],
])('bluetooth-radio %s', (fileName, unusedValues) => {
  it('has the event keys and values of the binding', () => {
    const binding = readSource('bluetooth-radio', 'index.ts');
    const types = findCaptures(binding, /type (?:RadioStatus|NativeRadioEvent) =(.+?);\n\n/gs).join();
    const bindingStrings = [...findCaptures(types, /'([\w-]+)'/g), ...findCaptures(types, /(\w+)\??:/g)];

    const nativeStrings = findCaptures(readSource('bluetooth-radio', fileName), /"([\w-]+)"/g);

    expect(sortNames([...nativeStrings, ...unusedValues])).toEqual(sortNames(bindingStrings));
  });
});

it('has no localised Android resources, because every notification text comes from JS', () => {
  const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'modules'), { recursive: true });

  expect(fileNames.filter((fileName) => fileName.endsWith('strings.xml'))).toEqual([]);
});

it.each(['background-timers', 'bluetooth-radio'])(
  '%s starts the Headless JS task under the key that JS registers',
  (moduleName) => {
    const adapter = readFileSync(`${PROJECT_DIRECTORY}/src/adapters/registerTimerTask.ts`, 'utf8');
    const [registeredKey] = findCaptures(adapter, /HEADLESS_TASK_KEY = '(\w+)'/g);

    expect(readSource(moduleName, '.kt')).toContain(`HEADLESS_TASK_KEY = "${registeredKey}"`);
  },
);
