import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandTile } from '@/components/ui/brand-mark';
import { IconButton } from '@/components/ui/icon-button';
import { Typography } from '@/components/ui/typography';
import { useTitleFocus } from '@/hooks/use-screen-reader';
import { useIsLargeText } from '@/providers/text-scale-provider';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const titleRef = useTitleFocus(useIsFocused());

  return (
    <View className="flex-row flex-wrap-reverse items-center justify-end gap-x-2.5">
      {!isLargeText && <BrandTile size={38} />}
      <Typography ref={titleRef} role="heading" variant="title" className="grow">
        {t('common.appName')}
      </Typography>
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
