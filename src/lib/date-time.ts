const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Local 24-hour time, as in `14:32`. */
export function formatClockTime(date: Date): string {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Local date, as in `2027-01-09`: readers in any country parse it the same way. */
export function formatIsoDate(date: Date): string {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export function getLargestTimeUnit(durationMs: number): {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
} {
  if (durationMs >= DAY_MS) return { unit: 'days', count: Math.floor(durationMs / DAY_MS) };
  if (durationMs >= HOUR_MS) return { unit: 'hours', count: Math.floor(durationMs / HOUR_MS) };
  return { unit: 'minutes', count: Math.floor(durationMs / MINUTE_MS) };
}
