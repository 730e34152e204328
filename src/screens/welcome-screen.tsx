import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TermsText } from '@/components/terms/terms-text';
import { BrandTile } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { Typography } from '@/components/ui/typography';
import { TERMS_VERSION } from '@/constants/terms';
import { useAppStore } from '@/hooks/use-app-store';
import { useSaveSetting } from '@/hooks/use-save-setting';
import { useTitleFocus } from '@/hooks/use-screen-reader';
import { useIsLargeText } from '@/providers/text-scale-provider';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const saveSetting = useSaveSetting();
  const isLargeText = useIsLargeText();
  const titleRef = useTitleFocus(true);
  const hasAcceptedOtherVersion = useAppStore(
    'settings',
    ({ termsAcceptedVersion }) =>
      termsAcceptedVersion !== null && termsAcceptedVersion !== TERMS_VERSION,
  );

  return (
    <ScreenLayout
      isFooterAlwaysPinned
      footer={
        <Button
          label={t('welcome.accept')}
          onPress={() => saveSetting('termsAcceptedVersion', TERMS_VERSION)}
        />
      }
    >
      <View className="gap-3 pb-1 pt-5">
        {!isLargeText && <BrandTile size={60} />}
        <Typography ref={titleRef} role="heading" variant="headline">
          {t('welcome.title')}
        </Typography>
      </View>
      {hasAcceptedOtherVersion && (
        <Notice icon="info" tone="info" body={t('welcome.termsChanged')} />
      )}
      <TermsText />
    </ScreenLayout>
  );
}
