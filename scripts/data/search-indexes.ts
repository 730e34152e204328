import type { Facility } from '../../src/lib/catalog';
import type { FacilitySearchEntry } from '../../src/lib/facility-name-search';
import { normalizeText } from '../../src/lib/search-text';
import type { TownSearchIndex } from '../../src/lib/town-search';
import type { SourceTown } from './town-sources';

/** Without a German keyboard, `ü` is typed as either `u` or `ue`. */
function getSpellings(names: string[]): string[] {
  const typedNames = names.flatMap((name) => [name, name.replace(/[äöü]/gi, '$&e')]);
  return [...new Set(typedNames.map(normalizeText))];
}

function getNames({ name, otherName, aliases }: SourceTown): string[] {
  return [name, ...(otherName ? [otherName] : []), ...aliases];
}

/** Road signs show both official names, in either order. */
function getBilingualNames({ name, otherName }: SourceTown): string[] {
  return otherName ? [`${name} ${otherName}`, `${otherName} ${name}`] : [];
}

export function createTownSearchIndex(towns: SourceTown[]): TownSearchIndex {
  const index: TownSearchIndex = { townIndexesByInitial: {}, spellingsByTownIndex: {} };
  towns.forEach((town, townIndex) => {
    const spellings = getSpellings([...getNames(town), ...getBilingualNames(town)]);
    if (spellings.some((spelling) => spelling !== town.name.toLowerCase())) {
      index.spellingsByTownIndex[townIndex] = spellings;
    }
    for (const initial of new Set(spellings.join(' ').match(/\b\w/g))) {
      (index.townIndexesByInitial[initial] ??= []).push(townIndex);
    }
  });
  return index;
}

export function createFacilitySearchIndex(
  facilities: Facility[],
  towns: SourceTown[],
): FacilitySearchEntry[] {
  return [...facilities.entries()]
    .sort(([, first], [, second]) => first.name.length - second.name.length)
    .map(([facilityIndex, { name, city, province }]) => {
      const town = towns.find((candidate) => candidate.name === city);
      const citySpellings = getSpellings(town ? getNames(town) : [city]);
      const searchText = [normalizeText(name), ...citySpellings, province.toLowerCase()].join(',');
      return { facilityIndex, searchText };
    });
}
