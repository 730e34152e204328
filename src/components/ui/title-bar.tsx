import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Typography } from '@/components/ui/typography';
import { useTitleFocus } from '@/hooks/use-screen-reader';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = {
  title: string;
  /** `false` on a screen whose field takes the focus instead. */
  takesFocus?: boolean;
};

export function TitleBar({ title, takesFocus = true }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleRef = useTitleFocus(useIsFocused() && takesFocus);
  const isLargeText = useIsLargeText();

  return (
    <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-2'}>
      <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Typography
        ref={titleRef}
        role="heading"
        variant="header"
        className={isLargeText ? '' : 'me-14 flex-1 text-center'}
      >
        {title}
      </Typography>
    </View>
  );
}
