import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { PositionFix } from '@/lib/position-fix';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { fix: PositionFix; isLocating: boolean; onRefresh: () => void };

export function PositionStatusRow({ fix, isLocating, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatFixDetails } = useFormat();
  const nowMs = useNow();
  const isLargeText = useIsLargeText();

  return (
    <View className={isLargeText ? 'items-start' : '-my-2 flex-row items-center gap-2'}>
      {!isLargeText && <Icon name="position" size={18} color="muted-foreground" />}
      <Typography
        variant="secondary"
        color="muted-foreground"
        className={isLargeText ? '' : 'flex-1'}
      >
        {t('position.takenAt', { details: formatFixDetails(fix, nowMs) })}
      </Typography>
      <Pressable
        role="button"
        disabled={isLocating}
        onPress={() => onRefresh()}
        className="min-h-12 min-w-12 justify-center active:opacity-60"
      >
        <Typography variant="label" color={isLocating ? 'muted-foreground' : 'foreground'}>
          {t(isLocating ? 'position.refreshing' : 'position.refresh')}
        </Typography>
      </Pressable>
    </View>
  );
}
