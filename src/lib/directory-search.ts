import type { Facility } from './catalog';
import { searchFacilities } from './facility-name-search';
import { searchTowns } from './town-search';
import type { Town } from './towns';

/** Few enough that the first hospitals stay visible above the keyboard. */
const LEADING_TOWN_COUNT = 3;

export type DirectoryItem =
  | { type: 'heading'; key: 'towns' | 'hospitals' | 'moreTowns' }
  | { type: 'town'; key: string; town: Town }
  | { type: 'facility'; key: string; facility: Facility };

function addHeading(
  key: Extract<DirectoryItem, { type: 'heading' }>['key'],
  items: DirectoryItem[],
): DirectoryItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key }, ...items];
}

/** The best towns, then hospitals, then the remaining towns, each group under a heading. */
export function searchDirectory(query: string): DirectoryItem[] {
  const townItems = searchTowns(query).map((town): DirectoryItem => ({
    type: 'town',
    key: `${town.name}:${town.province}`,
    town,
  }));
  const facilityItems = searchFacilities(query).map((facility): DirectoryItem => ({
    type: 'facility',
    key: facility.id,
    facility,
  }));
  if (facilityItems.length === 0) return addHeading('towns', townItems);

  return [
    ...addHeading('towns', townItems.slice(0, LEADING_TOWN_COUNT)),
    ...addHeading('hospitals', facilityItems),
    ...addHeading('moreTowns', townItems.slice(LEADING_TOWN_COUNT)),
  ];
}
