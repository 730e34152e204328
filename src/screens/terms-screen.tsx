import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TermsText } from '@/components/terms/terms-text';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<TitleBar title={t('settings.terms')} />}>
      <TermsText />
    </ScreenLayout>
  );
}
