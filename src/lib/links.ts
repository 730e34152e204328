import { formatCoordinates, type Coordinates } from './coordinates';

/** An https link, because many messaging apps leave `geo:` untappable. */
export function buildMapUrl(coordinates: Coordinates): string {
  return `https://maps.google.com/?q=${formatCoordinates(coordinates, ',')}`;
}

export function buildDialerUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replaceAll(' ', '')}`;
}

/** Parentheses delimit a `geo:` label, and `encodeURIComponent` throws on a lone surrogate. */
const LABEL_SEPARATOR_PATTERN = /[()\s\ud800-\udfff]+/g;

function encodeLabel(label: string): string {
  const safeLabel = label.replace(LABEL_SEPARATOR_PATTERN, ' ').trim();
  return encodeURIComponent(safeLabel).replaceAll("'", '%27');
}

/** The coordinates decide the destination; the name is only its label. */
export function buildNavigationUrl(
  destination: Coordinates & { name: string },
  platform: string,
): string {
  const coordinates = formatCoordinates(destination, ',');
  const label = encodeLabel(destination.name);
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
    : `geo:0,0?q=${coordinates}(${label})`;
}
