import type { TFunction } from 'i18next';

import type { TagContent } from '@/components/ui/tag';
import type { Tone } from '@/constants/colors';
import type { Facility } from '@/lib/catalog';
import { getFacilityLimit, type FacilityLimit } from '@/lib/facility-labels';

const LIMIT_TONES: Record<FacilityLimit, Tone> = {
  pediatric: 'info',
  obstetric: 'accent',
  motherAndChild: 'accent',
  eye: 'warning',
  orthopedic: 'warning',
  cardiac: 'warning',
  infectious: 'warning',
  first_aid: 'warning',
};

/** The reasons, in plain words, why distance alone would mislead. */
export function getFacilityTags(
  { facility, isAcrossWater = false }: { facility: Facility; isAcrossWater?: boolean },
  t: TFunction,
): TagContent[] {
  const limit = getFacilityLimit(facility);
  const tags: TagContent[] = [];
  if (limit) tags.push({ label: t(`facility.limits.${limit}`), tone: LIMIT_TONES[limit] });
  if (isAcrossWater) tags.push({ label: t('facility.acrossWater'), tone: 'danger' });
  return tags;
}
