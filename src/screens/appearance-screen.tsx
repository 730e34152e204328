import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { useAppStore } from '@/hooks/use-app-store';
import { useSaveSetting } from '@/hooks/use-save-setting';

const OPTIONS = [
  { appearance: 'system', icon: 'device' },
  { appearance: 'light', icon: 'lightTheme' },
  { appearance: 'dark', icon: 'darkTheme' },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedAppearance = useAppStore('settings', (state) => state.appearance);
  const saveSetting = useSaveSetting();

  return (
    <ScreenLayout header={<TitleBar title={t('appearance.title')} />}>
      <View role="radiogroup" aria-label={t('appearance.title')} className="gap-3">
        {OPTIONS.map(({ appearance, icon }) => (
          <OptionCard
            key={appearance}
            icon={icon}
            title={t(`appearance.options.${appearance}`)}
            subtitle={appearance === 'system' ? t('common.followsPhone') : undefined}
            isSelected={appearance === selectedAppearance}
            onSelect={() => saveSetting('appearance', appearance)}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}
