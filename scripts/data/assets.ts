import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBoundaries } from '../../src/lib/territory';
import { readCatalog } from './catalog-source';
import { readCoverageArea, readIslandOutlines } from './geometry-sources';
import { createFacilitySearchIndex, createTownSearchIndex } from './search-indexes';
import { createTownTable, readTowns } from './town-sources';

/** One record a line, so that a diff shows which record changed. */
function formatRecords(records: unknown[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

/** The JSON text of each asset, by file name. Throws a `SourceError` on invalid sources. */
export function createAssets(sourceDirectory: string): Record<string, string> {
  const coverageArea = readCoverageArea(sourceDirectory);
  const boundaries = createBoundaries(coverageArea);
  const { meta, facilities } = readCatalog(sourceDirectory, boundaries);
  const towns = readTowns(sourceDirectory, boundaries);

  return {
    'catalog.json': `{"meta":${JSON.stringify(meta)},"facilities":${formatRecords(facilities)}}\n`,
    'coverage-area.json': `${JSON.stringify(coverageArea)}\n`,
    'landmasses.json': `${formatRecords(readIslandOutlines(sourceDirectory))}\n`,
    'facility-search-index.json': `${formatRecords(createFacilitySearchIndex(facilities, towns))}\n`,
    'towns.json': `${JSON.stringify(createTownTable(towns))}\n`,
    'town-search-index.json': `${JSON.stringify(createTownSearchIndex(towns))}\n`,
  };
}

/** Validates every source before the first write, and replaces each file atomically. */
export function buildAssets(sourceDirectory: string, outputDirectory: string): void {
  const assets = createAssets(sourceDirectory);
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, text] of Object.entries(assets)) {
    const path = join(outputDirectory, fileName);
    writeFileSync(`${path}.tmp`, text);
    renameSync(`${path}.tmp`, path);
  }
}
