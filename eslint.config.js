const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

/** The directories of `src/` that each directory of `src/` may import. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['components', 'ui', 'state', 'services', 'content', 'engine'],
  components: ['ui', 'services', 'engine'],
  ui: [],
  state: ['storage', 'sync', 'services', 'content', 'engine'],
  sync: ['storage', 'services', 'engine'],
  storage: ['services', 'engine'],
  platform: ['services', 'ui', 'engine'],
  services: ['engine'],
  content: ['engine'],
  engine: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));
const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));
const productionZone = { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] };

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const PUSH_TOKEN_FUNCTIONS = ['getExpoPushTokenAsync', 'getDevicePushTokenAsync', 'addPushTokenListener'];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'screenshots', '**/.expo', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict.at(-1)],
    // TypeScript checks imported names; these rules would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { rules: { curly: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, productionZone] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, '__DEV__', 'WebAssembly'],
      'no-restricted-imports': ['error', { name: 'expo-notifications', importNames: PUSH_TOKEN_FUNCTIONS }],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...PUSH_TOKEN_FUNCTIONS].map((property) => ({ property })),
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes does not implement Intl.Segmenter.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/engine/syntax/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        'unbash',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
      ],
    },
  },
  // Metro evaluates a JSON module at its first require() call, which keeps content out of start-up.
  { files: ['src/content/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
