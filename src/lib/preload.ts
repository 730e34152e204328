import { FACILITIES } from './catalog';
import { checkCoverage } from './coverage';
import { searchDirectory } from './directory-search';
import { findNearestFacilities } from './facility-search';
import { formatPhoneNumber } from './phone-number';

// Bundled data loads and is indexed on first use. A discarded call moves that cost off a tap.

export function preloadLookup(): void {
  const [facility] = FACILITIES;
  if (!facility) return;
  checkCoverage({ ...facility, accuracyM: null });
  findNearestFacilities(facility);
}

export function preloadPhoneFormats(): void {
  formatPhoneNumber('+393000000000');
}

export function preloadDirectory(): void {
  searchDirectory('z');
}
