import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogDateRow } from '@/components/facilities/catalog-date-row';
import { Card, RowCard } from '@/components/ui/card';
import { GroupHeading } from '@/components/ui/group-heading';
import { InfoRow } from '@/components/ui/list-row';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TextSections } from '@/components/ui/text-sections';
import { TitleBar } from '@/components/ui/title-bar';
import { CATALOG_META } from '@/lib/catalog';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<TitleBar title={t('catalog.title')} />}>
      <RowCard>
        <InfoRow
          icon="hospital"
          tone="success"
          title={t('catalog.size', { total: CATALOG_META.count })}
          subtitle={t('catalog.sizeHint')}
        />
        <CatalogDateRow />
      </RowCard>
      <GroupHeading title={t('catalog.limitsTitle')} />
      <Card>
        <TextSections sections={t('catalog.limits', { returnObjects: true })} />
      </Card>
      <GroupHeading title={t('catalog.creditsTitle')} />
      <Card>
        <TextSections sections={t('catalog.credits', { returnObjects: true })} />
      </Card>
    </ScreenLayout>
  );
}
