import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeNearestTown } from '@/components/location/describe-nearest-town';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Typography } from '@/components/ui/typography';
import { useHandoffs } from '@/hooks/use-handoffs';
import { useNearestTown } from '@/hooks/use-nearest-town';
import { formatCoordinates, formatDegrees } from '@/lib/coordinates';
import type { PositionFix } from '@/lib/position-fix';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { fix: PositionFix };

export function CoordinatesReadout({ fix }: Props): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useHandoffs();
  // A coordinate that wraps would be read out as two numbers.
  const degreesVariant = useIsLargeText() ? 'headline' : 'display';
  const nearestTown = useNearestTown(fix);

  return (
    <HeroCard>
      {(['lat', 'lon'] as const).map((axis) => (
        <View key={axis} accessible>
          <Typography variant="caption" color="hero-muted-foreground">
            {t(`whereAmI.${axis}`)}
          </Typography>
          <Typography variant={degreesVariant} color="primary-foreground">
            {formatDegrees(fix[axis])}
          </Typography>
        </View>
      ))}
      {nearestTown && (
        <Typography variant="rowTitle" color="primary-foreground">
          {describeNearestTown(nearestTown, t)}
        </Typography>
      )}
      <Button
        variant="heroSecondary"
        icon="copy"
        label={t('common.copyCoordinates')}
        onPress={() => copyText(formatCoordinates(fix))}
      />
    </HeroCard>
  );
}
