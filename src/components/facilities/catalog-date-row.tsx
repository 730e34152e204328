import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { CATALOG_META } from '@/lib/catalog';

export function CatalogDateRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { dataYear, version, builtAt } = CATALOG_META;
  // A date without a time parses as UTC, which is the previous day in the Americas.
  const date = formatDate(new Date(`${builtAt}T00:00:00`));

  return (
    <InfoRow
      icon="calendar"
      title={t('catalog.dataYear', { year: dataYear })}
      subtitle={t('catalog.build', { version, date })}
    />
  );
}
