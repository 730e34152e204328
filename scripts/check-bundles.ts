import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';

/** One platform's entry in the metadata.json of `expo export`. Paths are relative to that file. */
type PlatformFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Partial<Record<Platform, PlatformFiles>> };
type SourceMap = { sources: string[] };

const BYTES_PER_MB = 1_000_000;
const MAX_IOS_SIZE_BYTES = 6.5 * BYTES_PER_MB;

// Expo writes source paths relative to the project root, with a leading slash.
const APP_SOURCE_PATTERN = /^\/src\//;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / BYTES_PER_MB).toFixed(2)} MB`;
}

function assertFileExists(filePath: string): void {
  if (!existsSync(filePath)) throw new Error(`${filePath} is missing; run npm run export:native`);
}

function readJson<Value>(filePath: string): Value {
  assertFileExists(filePath);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readPlatformFiles(outputDirectory: string, platform: Platform): PlatformFiles {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const files = fileMetadata[platform];
  if (!files) throw new Error(`metadata.json lists no ${platform} bundle`);
  assertFileExists(path.join(outputDirectory, files.bundle));
  return files;
}

function checkSources(outputDirectory: string, platform: Platform): void {
  const { bundle } = readPlatformFiles(outputDirectory, platform);
  const { sources } = readJson<SourceMap>(path.join(outputDirectory, `${bundle}.map`));

  // Without this, a change in Expo's path format would make the next check pass vacuously.
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map lists no file from src/`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
}

function measureSizeBytes(outputDirectory: string, platform: Platform): number {
  const { bundle, assets } = readPlatformFiles(outputDirectory, platform);
  return [bundle, ...assets.map((asset) => asset.path)]
    .map((relativePath) => statSync(path.join(outputDirectory, relativePath)).size)
    .reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0);
}

/** Returns the size report, or throws on the first failed check. */
export function checkBundles(outputDirectory: string): string {
  checkSources(outputDirectory, 'ios');
  checkSources(outputDirectory, 'android');

  const sizeBytes = measureSizeBytes(outputDirectory, 'ios');
  const report = `iOS bytecode and assets: ${formatSize(sizeBytes)}`;
  const limit = formatSize(MAX_IOS_SIZE_BYTES);
  if (sizeBytes > MAX_IOS_SIZE_BYTES) throw new Error(`${report}, above the limit of ${limit}`);
  return `${report} (limit ${limit})`;
}

if (require.main === module) {
  console.log(checkBundles(path.join(__dirname, '../dist')));
}
