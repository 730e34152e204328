import { join } from 'node:path';

import { z } from 'zod';

import type { IslandOutline } from '../../src/lib/landmass';
import type { CoverageArea } from '../../src/lib/territory';
import { readJsonFile } from './json-file';

const lineSchema = z.array(z.tuple([z.number(), z.number()])).min(2);

const ringSchema = lineSchema.refine(
  (vertices) => String(vertices.at(0)) === String(vertices.at(-1)),
  'expected the last vertex of a ring to equal the first',
);

const coverageAreaSchema = z.object({
  attribution: z.string(),
  territory: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(ringSchema)),
  }),
  holeRingIndexes: z.object({ sanMarino: z.int(), vaticanCity: z.int() }),
  borderLine: z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
});

const landmassesSchema = z.object({
  landmasses: z.array(z.object({ name: z.string(), ring: ringSchema })),
});

export function readCoverageArea(sourceDirectory: string): CoverageArea {
  return readJsonFile(join(sourceDirectory, 'coverage-area.json'), coverageAreaSchema);
}

export function readIslandOutlines(sourceDirectory: string): IslandOutline[] {
  return readJsonFile(join(sourceDirectory, 'landmasses.json'), landmassesSchema).landmasses;
}
