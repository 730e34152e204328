import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/footnote';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';

type Props = { title: string; children: ReactNode };

export function ResultsLayout({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<TitleBar title={title} />}
      footer={<Footnote isCentered text={t('call.advice')} />}
    >
      {children}
    </ScreenLayout>
  );
}
