import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/list-row';

export function TownSearchLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="search"
      tone="success"
      title={t('search.link')}
      subtitle={t('search.linkHint')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
