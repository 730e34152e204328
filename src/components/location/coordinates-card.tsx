import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { describeNearestTown } from '@/components/location/describe-nearest-town';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Typography } from '@/components/ui/typography';
import { useFormat } from '@/hooks/use-format';
import { useHandoffs } from '@/hooks/use-handoffs';
import { useNearestTown } from '@/hooks/use-nearest-town';
import { useNow } from '@/hooks/use-now';
import { formatCoordinates } from '@/lib/coordinates';
import { isFixFresh, type PositionFix } from '@/lib/position-fix';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { fix: PositionFix; onOpen: () => void };

export function CoordinatesCard({ fix, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatFixAge, formatFixDetails } = useFormat();
  const { copyText } = useHandoffs();
  const nowMs = useNow();
  const isLargeText = useIsLargeText();
  const nearestTown = useNearestTown(fix);

  const coordinates = formatCoordinates(fix);
  const details = formatFixDetails(fix, nowMs);
  const townText = nearestTown && describeNearestTown(nearestTown, t);
  const staleText = isFixFresh(fix, nowMs)
    ? null
    : t('position.stale.title', { age: formatFixAge(fix, nowMs) });

  return (
    <View
      className={`gap-3 rounded-card bg-card p-4 ${isLargeText ? '' : 'flex-row items-center'}`}
    >
      <Pressable
        role="button"
        onPress={() => onOpen()}
        className={`gap-1 active:opacity-60 ${isLargeText ? '' : 'flex-1'}`}
      >
        <View className="flex-row items-center gap-0.5">
          <Typography variant="caption" color="muted-foreground" className="shrink">
            {t('whereAmI.title')}
          </Typography>
          <Icon name="chevron" size={14} color="muted-foreground" />
        </View>
        <Typography variant="title">{coordinates}</Typography>
        {staleText && (
          <Typography variant="label" color="warning-foreground">
            {staleText}
          </Typography>
        )}
        <Typography variant="secondary" color="muted-foreground">
          {[details, townText].filter(Boolean).join('\n')}
        </Typography>
      </Pressable>
      <IconButton
        icon="copy"
        tone="neutral"
        label={t('common.copyCoordinates')}
        onPress={() => copyText(coordinates)}
      />
    </View>
  );
}
