import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '@/components/ui/footnote';
import { OptionCard } from '@/components/ui/option-card';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { useAppStore } from '@/hooks/use-app-store';
import { useSaveSetting } from '@/hooks/use-save-setting';
import { LANGUAGES } from '@/lib/language';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useAppStore('settings', (state) => state.language);
  const saveSetting = useSaveSetting();

  return (
    <ScreenLayout header={<TitleBar title={t('language.title')} />}>
      <View role="radiogroup" aria-label={t('language.title')} className="gap-3">
        {(['system', ...LANGUAGES] as const).map((language) => (
          <OptionCard
            key={language}
            icon={language === 'system' ? 'device' : 'language'}
            title={t(`language.options.${language}`)}
            subtitle={language === 'system' ? t('common.followsPhone') : undefined}
            isSelected={language === selectedLanguage}
            onSelect={() => saveSetting('language', language)}
          />
        ))}
      </View>
      <Footnote text={t('language.note')} />
    </ScreenLayout>
  );
}
