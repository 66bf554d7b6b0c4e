const tests = '/__tests__/';

/** Each directory of src/ and the other directories that it may import. */
const allowedImports = {
  domain: [],
  ui: [],
  i18n: ['domain'],
  services: ['domain'],
  stores: ['domain'],
  audio: ['domain', 'services'],
  data: ['domain', 'services'],
  device: ['domain', 'services', 'audio'],
  application: ['domain', 'services', 'i18n', 'stores', 'audio', 'data'],
  hooks: ['domain', 'services', 'i18n', 'stores', 'application', 'ui'],
};
allowedImports.components = [...allowedImports.hooks, 'hooks'];
allowedImports.features = [...allowedImports.components, 'components'];
allowedImports.screens = [
  ...allowedImports.features,
  'features',
  'navigation/routes',
];
allowedImports.navigation = [...allowedImports.screens, 'screens'];

const layerRules = Object.entries(allowedImports).map(([layer, allowed]) => ({
  name: `${layer}-imports-lower-layers-only`,
  severity: 'error',
  from: { path: `^src/${layer}/`, pathNot: tests },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowed].join('|')})[/.]` },
}));

const deviceLibraries =
  'node_modules/(react-native-(audio-api|mmkv)|expo-(audio|crypto|document-picker|file-system|haptics|keep-awake|localization|notifications|sharing))/';

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'logic-has-no-react',
      severity: 'error',
      from: {
        path: '^src/(domain|audio|data|application|stores)/',
        pathNot: tests,
      },
      to: { path: 'node_modules/(react|react-native[^/]*|expo[^/]*)/' },
    },
    {
      name: 'only-the-phone-entry-imports-device',
      severity: 'error',
      from: { pathNot: ['^index\\.ts$', '^src/device/', '^test/'] },
      to: { path: '^src/device/' },
    },
    {
      name: 'only-device-imports-device-libraries',
      severity: 'error',
      from: { pathNot: ['^src/device/', '^test/'] },
      to: { path: deviceLibraries },
    },
    {
      name: 'phone-app-has-no-development-code',
      severity: 'error',
      from: { path: '^(src/|index\\.ts$)', pathNot: tests },
      to: { path: ['^(dev|test|e2e|bench)/', tests] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
