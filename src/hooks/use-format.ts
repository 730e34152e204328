import { useTranslation } from 'react-i18next';

import { formatClockTime, getLargestTimeUnit } from '@/lib/date-time';
import { getFixAgeMs, isFixFresh, type PositionFix } from '@/lib/position-fix';

type Format = {
  formatKm: (distanceKm: number) => string;
  formatDuration: (durationS: number) => string;
  formatDate: (date: Date) => string;
  /** For a stale fix: "14 minutes ago". */
  formatFixAge: (fix: PositionFix, nowMs: number) => string;
  /** "14:32 · ±12 m", with the date when `fix` is stale. */
  formatFixDetails: (fix: PositionFix, nowMs: number) => string;
};

// Constructing a formatter costs far more than using one.
const decimalFormatsByLocale = new Map<string, Intl.NumberFormat>();

function getDecimalFormat(locale: string): Intl.NumberFormat {
  const format =
    decimalFormatsByLocale.get(locale) ??
    new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  decimalFormatsByLocale.set(locale, format);
  return format;
}

/** Units follow a no-break space, so that a line never ends between a number and its unit. */
export function useFormat(): Format {
  const { t } = useTranslation();

  function formatKm(distanceKm: number): string {
    return `${getDecimalFormat(t('locale')).format(distanceKm)}\u00a0km`;
  }

  function formatDuration(durationS: number): string {
    const totalMinutes = Math.max(1, Math.round(durationS / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return hours === 0 ? t('time.minutes', { minutes }) : t('time.hours', { hours, minutes });
  }

  function formatDate(date: Date): string {
    return date.toLocaleDateString(t('locale'), {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  function formatFixAge(fix: PositionFix, nowMs: number): string {
    const ageMs = getFixAgeMs(fix, nowMs);
    if (ageMs < 0) return t('time.age.unknown');
    const { unit, count } = getLargestTimeUnit(ageMs);
    return t(`time.age.${unit}`, { count });
  }

  function formatAccuracy(accuracyM: number | null): string {
    if (accuracyM === null) return t('position.accuracyUnknown');
    return `±${accuracyM < 1000 ? `${Math.ceil(accuracyM)}\u00a0m` : formatKm(accuracyM / 1000)}`;
  }

  function formatFixDetails(fix: PositionFix, nowMs: number): string {
    const takenAt = new Date(fix.takenAt);
    const date = isFixFresh(fix, nowMs) ? '' : `${formatDate(takenAt)}, `;
    return `${date}${formatClockTime(takenAt)} · ${formatAccuracy(fix.accuracyM)}`;
  }

  return { formatKm, formatDuration, formatDate, formatFixAge, formatFixDetails };
}
