import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getFacilityTags } from '@/components/facilities/get-facility-tags';
import { ROW_CLASS_NAME, RowText } from '@/components/ui/list-row';
import { TagList } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { useFormat } from '@/hooks/use-format';
import { formatLocality } from '@/lib/facility-labels';
import type { FacilityMatch } from '@/lib/facility-search';
import { joinSpokenParts } from '@/lib/spoken-text';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = {
  match: FacilityMatch;
  rank?: number;
  routeText?: string | null;
  onPress: () => void;
};

export function FacilityRow({ match, rank, routeText, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  const isLargeText = useIsLargeText();
  const { facility } = match;
  const tags = getFacilityTags(match, t);
  const distance = formatKm(match.distanceKm);
  const distanceText = <Typography variant="rowTitle">{distance}</Typography>;

  return (
    <Pressable
      role="button"
      aria-label={joinSpokenParts([
        rank?.toString(),
        facility.name,
        formatLocality(facility),
        ...tags.map(({ label }) => label),
        routeText,
        `${distance} ${t('results.straightLine')}`,
      ])}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {rank !== undefined && !isLargeText && (
        <View className="size-8 items-center justify-center rounded-sm bg-secondary">
          <Typography variant="label">{rank}</Typography>
        </View>
      )}
      <RowText title={facility.name} subtitle={formatLocality(facility)}>
        <TagList tags={tags} />
        {routeText ? (
          <Typography variant="secondary" className="mt-1">
            {routeText}
          </Typography>
        ) : null}
        {isLargeText && distanceText}
      </RowText>
      {!isLargeText && distanceText}
    </Pressable>
  );
}
