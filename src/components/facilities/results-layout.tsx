import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { Typography } from '@/components/ui/typography';

type Props = { title: string; children: ReactNode };

export function ResultsLayout({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<TitleBar title={title} />}
      footer={
        <Typography variant="label" className="text-center">
          {t('call.advice')}
        </Typography>
      }
    >
      {children}
    </ScreenLayout>
  );
}
