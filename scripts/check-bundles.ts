// Exports the production Hermes bundles, prints their sizes, and fails if one holds development code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXAMPLE_BUILD_SETTINGS } from './example-build-settings';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench|scripts|server)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson(file: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function formatTotalSize(files: string[]): string {
  const sizes = files.map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return `${(sizes.reduce((sum, size) => sum + size) / 1e6).toFixed(2)} MB`;
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  encoding: 'utf8',
  env: { ...process.env, ...EXAMPLE_BUILD_SETTINGS },
});

const { fileMetadata } = readExportedJson('metadata.json') as ExportMetadata;
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson(`${bundle}.map`) as { sources: string[] };
  assert.match(bundle, /\.hbc$/);
  assert.ok(sources.includes('/index.tsx'), `The ${platform} source map lacks /index.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const exportSize = formatTotalSize([bundle, ...assets.map((asset) => asset.path)]);
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, with assets ${exportSize}`);
}

// Expo Go's bundle includes the browser's stand-ins, so their imports must resolve for a phone.
execFileSync(
  'npx',
  ['expo', 'export', '--dev', '--platform', 'android', '--output-dir', 'dist/expo-go'],
  {
    cwd: 'dev',
    encoding: 'utf8',
  },
);
