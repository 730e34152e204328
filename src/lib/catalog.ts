import catalog from '../../assets/data/catalog.json';

export type FacilityKind = 'general' | 'pediatric' | 'obstetric';
export type FacilityRestriction = 'eye' | 'orthopedic' | 'cardiac' | 'infectious' | 'first_aid';

export type Facility = {
  id: string;
  name: string;
  /** Empty when unknown. */
  address: string;
  city: string;
  province: string;
  region: string;
  lat: number;
  lon: number;
  kind: FacilityKind;
  alsoServes: FacilityKind | null;
  restriction: FacilityRestriction | null;
  positionPrecision: 'verified' | 'geocoded' | 'approximate';
  catalogVersion: string;
};

export type CatalogMeta = {
  version: string;
  /** ISO date on which this version was compiled. */
  builtAt: string;
  count: number;
  /** The year that the source list of facilities describes. */
  dataYear: number;
};

/** `npm run build:data` validates the enum fields, which JSON types as strings. */
export const FACILITIES = catalog.facilities as readonly Facility[];

export const CATALOG_META: CatalogMeta = catalog.meta;
