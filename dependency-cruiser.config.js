// From top to bottom. A layer imports only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'store',
  'i18n',
  'domain',
  '(config|constants|utils)',
];
const ROUTE_TYPES = '^src/navigation/types\\.ts$';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) => ({
      name: 'imports-point-down',
      severity: 'error',
      from: { path: `^src/${layer}/` },
      to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/`, pathNot: ROUTE_TYPES },
    })),
    {
      name: 'routes-are-for-the-interface',
      severity: 'error',
      from: { pathNot: '^src/(navigation|screens|components|hooks)/' },
      to: { path: ROUTE_TYPES },
    },
    {
      name: 'domain-is-pure',
      comment: 'The server bundles it, so it knows nothing of React, Expo or Firebase.',
      severity: 'error',
      from: { path: '^src/domain/' },
      to: { pathNot: '^(src/domain|node_modules/(zod|lodash))/' },
    },
    {
      name: 'server-shares-only-domain',
      severity: 'error',
      from: { path: '^functions/' },
      to: { path: '^src/', pathNot: '^src/domain/' },
    },
    {
      name: 'app-stands-alone',
      severity: 'error',
      from: { path: '^src/' },
      to: { path: '^(App\\.tsx|index\\.ts|functions/)' },
    },
    {
      name: 'nothing-from-dev-ships',
      severity: 'error',
      from: {},
      to: { path: '^(dev|scripts|tests)/' },
    },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-unresolved',
      severity: 'error',
      from: { pathNot: '\\.d\\.ts$' },
      to: { couldNotResolve: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
