import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useRouteEstimate } from '@/hooks/use-route-estimate';
import type { PositionFix } from '@/lib/position-fix';

/** `null` when route estimates are off. */
export function useRouteText(fix: PositionFix, isLocating: boolean): string | null {
  const { t } = useTranslation();
  const { formatKm, formatDuration } = useFormat();
  const estimate = useRouteEstimate(fix, isLocating);

  if (estimate.status === 'off') return null;
  if (estimate.status !== 'ok') return t(`route.${estimate.status}`);
  return t('route.ok', {
    distance: formatKm(estimate.distanceM / 1000),
    duration: formatDuration(estimate.durationS),
  });
}
