import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Typography } from '@/components/ui/typography';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { onSearch: () => void };

export function SearchPromptCard({ onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  if (useIsLargeText()) return <Button label={t('home.findNearest')} onPress={onSearch} />;

  return (
    <HeroCard>
      <View className="mb-2 flex-row items-center gap-2">
        <Typography variant="headline" color="primary-foreground" className="flex-1">
          {t('home.prompt')}
        </Typography>
        <PinMark size={72} />
      </View>
      <Button
        variant="heroPrimary"
        icon="nearby"
        label={t('home.findNearest')}
        onPress={onSearch}
      />
    </HeroCard>
  );
}
