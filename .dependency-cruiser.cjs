const TESTS = '\\.test\\.tsx?$|/__tests__/|/test/';

function forbid(name, comment, from, to) {
  return { name, comment, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbid(
      'no-cycles',
      'Imports go one way.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid('resolvable', 'Every import is a declared dependency or a file.', {}, { couldNotResolve: true }),
    forbid('packages-below-apps', 'Packages never import apps.', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'apps-apart',
      'The apps meet over HTTP only.',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'packages-run-anywhere',
      'Packages use no React, Expo or Node.',
      { path: '^packages/[^/]+/src/', pathNot: TESTS },
      { path: '^(node:)?(fs|path|crypto|os)$|node_modules/(@expo|expo|react|better-sqlite3)' },
    ),
    forbid(
      'domain-is-pure',
      'The rules depend on nothing else in the workspace.',
      { path: '^packages/domain/' },
      { path: '^packages/(?!domain/)' },
    ),
    forbid(
      'features-by-index',
      'A feature reaches another only through its index file.',
      { path: '^apps/mobile/src/features/([^/]+)/', pathNot: TESTS },
      { path: '^apps/mobile/src/features/', pathNot: '^apps/mobile/src/features/($1/|[^/]+/index\\.ts$)' },
    ),
    forbid(
      'kit-below-features',
      'Shared parts know no feature.',
      { path: '^apps/mobile/src/(components|theme|motion|platform|data|forms)/', pathNot: TESTS },
      { path: '^apps/mobile/src/features/' },
    ),
    forbid(
      'devices-behind-platform',
      'Device services and SQL stay behind src/platform.',
      { path: '^apps/mobile/src/', pathNot: `^apps/mobile/src/platform/|${TESTS}` },
      {
        path: 'node_modules/(expo-(sqlite|print|sharing|file-system|secure-store|linking|camera|contacts|notifications|image-picker|image-manipulator)|react-native-webview|kysely)/',
      },
    ),
    forbid(
      'stand-ins-in-tests',
      'Source never imports a test.',
      { path: '/src/', pathNot: TESTS },
      { path: TESTS },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dist|\\.expo|\\.turbo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.boundaries.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
