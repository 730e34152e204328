import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMark } from '@/components/ui/brand-mark';
import { HeroCard } from '@/components/ui/hero-card';
import { Typography } from '@/components/ui/typography';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { getFacilityLimit } from '@/lib/facility-labels';
import { isFixFresh } from '@/lib/position-fix';
import type { RouteParameters, SearchOrigin } from '@/navigation/routes';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = RouteParameters['FacilityDetail'];

export function FacilitySummaryCard({ facility, search }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatKm, formatFixAge } = useFormat();
  const isLargeText = useIsLargeText();
  const nowMs = useNow();

  function describeOrigin(origin: SearchOrigin): string {
    if (origin.type === 'town') return t('detail.fromTown', { town: origin.town.name });
    if (isFixFresh(origin.fix, nowMs)) return t('results.straightLine');
    return t('detail.fromStalePosition', { age: formatFixAge(origin.fix, nowMs) });
  }

  return (
    <HeroCard>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1.5">
          <Typography variant="caption" color="hero-muted-foreground">
            {t(`facility.types.${getFacilityLimit(facility) ?? 'general'}`)}
          </Typography>
          <Typography
            role="heading"
            variant={isLargeText ? 'rowTitle' : 'headline'}
            color="primary-foreground"
          >
            {facility.name}
          </Typography>
        </View>
        <PinMark size={48} />
      </View>
      {search && (
        <View accessible>
          <Typography variant="display" color="primary-foreground">
            {formatKm(search.match.distanceKm)}
          </Typography>
          <Typography variant="secondary" color="hero-muted-foreground">
            {describeOrigin(search.origin)}
          </Typography>
        </View>
      )}
    </HeroCard>
  );
}
