import type { TFunction } from 'i18next';

import type { NearestTown } from '@/lib/nearest-town';
import { formatTownName } from '@/lib/towns';

/** Never says "in" or "near" the town: the nearest centre is often another municipality's. */
export function describeNearestTown(
  { town, distanceKm, direction }: NearestTown,
  t: TFunction,
): string {
  const name = formatTownName(town);
  if (distanceKm < 1) return t('whereAmI.underOneKm', { town: name });
  return t('whereAmI.fromTown', {
    distance: Math.round(distanceKm),
    direction: t(`whereAmI.directions.${direction}`),
    town: name,
  });
}
