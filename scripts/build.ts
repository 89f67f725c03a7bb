/** Exports the Hermes bundles with source maps to dist/ and checks what they contain. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './developmentSources';

const PROJECT_ROOT = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files: ${developmentSources.join(', ')}`,
    );
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB, ${sources.length} source files`);
}

exportBundles();
const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
