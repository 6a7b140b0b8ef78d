import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1e6;
const ENTRY_MODULE = '/src/register-app.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|scripts)\/|\.test\.tsx?$|\/node_modules\/sql\.js\//;

function checkBundle(platform: string): void {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapPath = join(bundleDirectory, readdirSync(bundleDirectory).find((name) => name.endsWith('.map')) ?? '');
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`${sourceMapPath} does not list ${ENTRY_MODULE}, so its paths cannot be checked`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`);
  }
  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, none from dev/ or test/`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, EXPO_OFFLINE: '1' } },
);
PLATFORMS.forEach(checkBundle);
