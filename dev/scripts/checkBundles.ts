// Exports the Android and iOS bundles, prints their sizes, and fails when one contains development code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/phone';
const PLATFORMS = ['android', 'ios'] as const;
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

const readOutput = (name: string): string => readFileSync(path.join(OUTPUT_DIRECTORY, name), 'utf8');

function formatTotalSize(names: string[]): string {
  const sizeBytes = names.reduce(
    (total, name) => total + statSync(path.join(OUTPUT_DIRECTORY, name)).size,
    0,
  );
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

// React Native ships its Hermes compiler for x86-64 only on Linux.
const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo([
  'export',
  '--output-dir',
  OUTPUT_DIRECTORY,
  '--source-maps',
  ...platformArguments,
  ...bytecodeArguments,
]);

const { fileMetadata }: ExportMetadata = JSON.parse(readOutput('metadata.json'));
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources }: { sources: string[] } = JSON.parse(readOutput(`${bundle}.map`));
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`platform=${platform}: the source map lacks /app/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`platform=${platform} bundles development code: ${developmentSources.join(', ')}`);
  }
  const assetSize = formatTotalSize([...new Set(assets.map((asset) => asset.path))]);
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, ${sources.length} modules, assets ${assetSize}`,
  );
}
