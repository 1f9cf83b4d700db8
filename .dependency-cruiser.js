const MOBILE_SOURCE = '^apps/mobile/src';
const TEST_FILE = '(\\.test\\.tsx?$|(^|/)test/)';

/** Restricts `layer` to importing itself and `allowedLayers` from the mobile source tree. */
function createLayerRule(layer, allowedLayers) {
  return {
    name: `${layer}-imports`,
    severity: 'error',
    from: { path: `${MOBILE_SOURCE}/${layer}/`, pathNot: TEST_FILE },
    to: {
      path: MOBILE_SOURCE,
      pathNot: `${MOBILE_SOURCE}/(${[layer, ...allowedLayers].join('|')})[/.]`,
    },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^packages/domain/', pathNot: TEST_FILE },
      to: { pathNot: '^(packages/domain|node_modules/date-fns)/' },
    },
    {
      name: 'packages-import-only-domain',
      severity: 'error',
      from: { path: '^packages/(catalog|protocol)/' },
      to: { path: '^(apps|packages)/', pathNot: '^packages/($1|domain)/' },
    },
    {
      name: 'apps-are-independent',
      severity: 'error',
      from: { path: '^apps/(mobile|server)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    createLayerRule('services', []),
    createLayerRule('i18n', []),
    createLayerRule('ui', ['i18n']),
    createLayerRule('state', ['services']),
    createLayerRule('native', ['services']),
    {
      name: 'features-imports',
      severity: 'error',
      from: { path: `${MOBILE_SOURCE}/features/([^/]+)/`, pathNot: TEST_FILE },
      to: {
        path: MOBILE_SOURCE,
        pathNot: `${MOBILE_SOURCE}/(features/$1/|state/|services/|ui/|i18n/|routes\\.ts$)`,
      },
    },
    createLayerRule('app', ['features', 'state', 'services', 'ui', 'i18n', 'routes']),
    {
      name: 'production-code-imports-no-dev-code',
      severity: 'error',
      from: { path: '^((apps|packages)/[^/]+/src/|apps/mobile/index\\.ts$)', pathNot: TEST_FILE },
      to: { path: ['^(apps|packages)/[^/]+/(dev|test|scripts)/', '^(test|benchmarks|scripts)/'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
