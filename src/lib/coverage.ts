import type { Coordinates } from './coordinates';
import { createLazyGetter } from './lazy-value';
import { isNearPolyline } from './polyline';
import { createBoundaries, findTerritory, type Territory } from './territory';

export type Coverage = 'inside' | 'outside' | 'unknown';

export type CoverageCheck = {
  coverage: Coverage;
  /** In Italy and within 20 km of the land border or of San Marino, whatever the accuracy. */
  isNearBorder: boolean;
  /** Where the point falls, whatever the accuracy. */
  territory: Territory;
};

const MAX_ACCURACY_M = 2000;
const BORDER_WARNING_RADIUS_KM = 20;

const getBoundaries = createLazyGetter(() =>
  createBoundaries(require('../../assets/data/coverage-area.json')),
);

export function getTerritory(point: Coordinates): Territory {
  return findTerritory(point, getBoundaries());
}

function isWithinBorderRadius(point: Coordinates): boolean {
  const { landBorders, sanMarinoRing } = getBoundaries();
  return [...landBorders, sanMarinoRing].some((border) =>
    isNearPolyline(point, border, BORDER_WARNING_RADIUS_KM),
  );
}

function getCoverage(territory: Territory, accuracyM: number | null): Coverage {
  const isAccurate = accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
  if (!isAccurate) return 'unknown';
  return territory === 'italy' ? 'inside' : 'outside';
}

export function checkCoverage(position: Coordinates & { accuracyM: number | null }): CoverageCheck {
  const territory = getTerritory(position);
  return {
    coverage: getCoverage(territory, position.accuracyM),
    isNearBorder: territory === 'italy' && isWithinBorderRadius(position),
    territory,
  };
}
