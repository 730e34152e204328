import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RowText } from '@/components/ui/list-row';
import { Pulse } from '@/components/ui/skeleton';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { hint: string };

export function LocatingNotice({ hint }: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  useAnnouncement(t('position.locating'));

  return (
    <View className="flex-row items-center gap-3 rounded-control bg-info px-4 py-3">
      {!isLargeText && (
        <Pulse>
          <Icon name="position" color="info-foreground" />
        </Pulse>
      )}
      <RowText title={t('position.locating')} titleColor="info-foreground" subtitle={hint} />
    </View>
  );
}
