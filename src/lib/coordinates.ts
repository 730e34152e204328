/** WGS 84 decimal degrees. */
export type Coordinates = { lat: number; lon: number };

const DECIMAL_COUNT = 5;

/** Uses `toFixed`, not Intl: coordinates keep a decimal point in every language. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(DECIMAL_COUNT);
}

export function formatCoordinates({ lat, lon }: Coordinates, separator = ', '): string {
  return `${formatDegrees(lat)}${separator}${formatDegrees(lon)}`;
}
