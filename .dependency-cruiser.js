const DEVICE_LIBRARIES =
  'node_modules/expo-(audio|battery|brightness|camera|clipboard|crypto|file-system|haptics|iap|keep-awake|localization|location|sqlite|task-manager)/';

/** Forbids imports from `src/<layer>` into every layer that is not in `allowedLayers`. */
function restrictLayer(layer, allowedLayers) {
  return {
    name: `${layer}-dependency-direction`,
    severity: 'error',
    from: { path: `^src/${layer}/` },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
  };
}

module.exports = {
  forbidden: [
    restrictLayer('app', ['screens']),
    restrictLayer('screens', ['services', 'ui', 'core', 'i18n']),
    restrictLayer('ui', ['core', 'i18n']),
    restrictLayer('services', ['storage', 'core', 'i18n', 'ports']),
    restrictLayer('storage', ['core', 'ports']),
    restrictLayer('adapters', ['core', 'ports']),
    restrictLayer('ports', ['core']),
    restrictLayer('i18n', ['core']),
    restrictLayer('core', []),
    {
      name: 'screens-are-independent',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/', pathNot: '^src/screens/($1|shared)/' },
    },
    {
      name: 'no-react-below-screens',
      severity: 'error',
      from: { path: '^src/(core|storage|services)/' },
      to: { path: 'node_modules/(react|react-native|expo)[^/]*/' },
    },
    {
      name: 'only-adapters-use-the-device',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/adapters/' },
      to: { path: `^modules/|${DEVICE_LIBRARIES}` },
    },
    {
      name: 'no-development-code-in-the-app',
      severity: 'error',
      from: { path: '^(src/|modules/|index\\.tsx)' },
      to: { path: '^(dev|test|benchmarks)/' },
    },
    { name: 'no-circular-imports', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
