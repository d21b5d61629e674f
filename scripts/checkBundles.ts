/**
 * Checks the phone bundles' size, and that they contain no module from dev/ or test/. Takes the
 * directory of a default `expo export` and that of an export with `--source-maps`. Only the first
 * has the full size, and only the second lists its modules.
 */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTE_COUNT = 6_500_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(backend\/)?(dev|test|e2e)\//;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function getBundlePath(exportDirectory: string, platform: 'ios' | 'android'): string {
  const { fileMetadata } = readJson<{ fileMetadata: Record<typeof platform, { bundle: string }> }>(
    path.join(exportDirectory, 'metadata.json'),
  );
  return path.join(exportDirectory, fileMetadata[platform].bundle);
}

const [exportDirectory, sourceMapDirectory] = process.argv.slice(2);
if (!exportDirectory || !sourceMapDirectory) {
  throw new Error('Usage: tsx scripts/checkBundles.ts EXPORT_DIRECTORY SOURCE_MAP_DIRECTORY');
}

for (const platform of ['ios', 'android'] as const) {
  const byteCount = statSync(getBundlePath(exportDirectory, platform)).size;
  const { sources } = readJson<{ sources: string[] }>(
    `${getBundlePath(sourceMapDirectory, platform)}.map`,
  );
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  console.log(`${platform}: ${byteCount} of ${MAX_BYTE_COUNT} bytes, ${sources.length} modules`);

  if (byteCount >= MAX_BYTE_COUNT) {
    throw new Error(`The ${platform} bytecode must be under ${MAX_BYTE_COUNT} bytes`);
  }
  if (!sources.includes('/App.tsx')) {
    throw new Error(`Expected the ${platform} source map to list "/App.tsx"`);
  }
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
}
