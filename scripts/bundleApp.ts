import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './expoCli';
import { reportTarget } from './reportTarget';

const OUTPUT_DIRECTORY = 'apps/mobile/dist';
const MAX_BUNDLE_MEGABYTES = 12;
const DEV_MODULE_PATTERN = /(^|\/)(apps|packages)\/[^/]+\/(dev|test)\//;

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
runExpo('apps/mobile', [
  'export',
  '--source-maps',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}>('metadata.json');
for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  reportTarget(
    `${platform} bundle size`,
    `${megabytes.toFixed(1)} MB`,
    `under ${MAX_BUNDLE_MEGABYTES} MB`,
    megabytes < MAX_BUNDLE_MEGABYTES,
  );

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  reportTarget(
    `${platform} dev modules`,
    devModules.join(', ') || `none of ${sources.length}`,
    'none',
    devModules.length === 0,
  );
}
