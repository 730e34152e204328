import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getFacilityTags } from '@/components/facilities/get-facility-tags';
import { Button } from '@/components/ui/button';
import { EmergencyCallButton } from '@/components/ui/emergency-call-bar';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { TagList } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { useFormat } from '@/hooks/use-format';
import { useHandoffs } from '@/hooks/use-handoffs';
import { formatLocality } from '@/lib/facility-labels';
import type { FacilityMatch } from '@/lib/facility-search';
import { joinSpokenParts } from '@/lib/spoken-text';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = {
  match: FacilityMatch;
  heading: string;
  routeText?: string | null;
  onOpen: () => void;
  children?: ReactNode;
};

export function PrimaryFacilityCard({
  match,
  heading,
  routeText,
  onOpen,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  const { openNavigation } = useHandoffs();
  const isLargeText = useIsLargeText();
  const { facility, isAcrossWater } = match;
  const tags = getFacilityTags(match, t);
  const distance = formatKm(match.distanceKm);

  return (
    <HeroCard>
      <Pressable
        role="button"
        aria-label={joinSpokenParts([
          heading,
          facility.name,
          formatLocality(facility),
          ...tags.map(({ label }) => label),
          `${distance} ${t('results.straightLine')}`,
          routeText,
        ])}
        onPress={() => onOpen()}
        className="flex-row items-center gap-1 active:opacity-60"
      >
        <View className="flex-1 gap-1">
          <Typography variant="caption" color="hero-muted-foreground">
            {heading}
          </Typography>
          <Typography variant={isLargeText ? 'rowTitle' : 'title'} color="primary-foreground">
            {facility.name}
          </Typography>
          <Typography variant="secondary" color="hero-muted-foreground">
            {formatLocality(facility)}
          </Typography>
          <TagList tags={tags} />
        </View>
        {!isLargeText && <Icon name="chevron" size={18} color="hero-muted-foreground" />}
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-3">
        <View aria-hidden className="max-w-full grow">
          <Typography variant="display" color="primary-foreground">
            {distance}
          </Typography>
          <Typography variant="secondary" color="hero-muted-foreground">
            {t('results.straightLine')}
          </Typography>
        </View>
        {!isAcrossWater && (
          <Button
            variant="heroPrimary"
            icon="go"
            label={t('facility.go')}
            spokenLabel={t('facility.goTo', { name: facility.name })}
            onPress={() => openNavigation(facility)}
            className="min-w-24 grow"
          />
        )}
      </View>
      {routeText ? (
        <View aria-hidden className="flex-row items-center gap-2">
          <Icon name="route" size={18} color="primary-foreground" />
          <Typography variant="label" color="primary-foreground" className="flex-1">
            {routeText}
          </Typography>
        </View>
      ) : null}
      {isAcrossWater && (
        <>
          <Typography variant="rowTitle" color="primary-foreground">
            {t('facility.noRoad')}
          </Typography>
          <EmergencyCallButton />
        </>
      )}
      {children}
    </HeroCard>
  );
}
