import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/list-row';
import { useAppStore } from '@/hooks/use-app-store';
import { MAX_CONTACT_COUNT } from '@/lib/sos-contact';

export function ContactsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useAppStore('contacts', (state) => state.list);

  function getSubtitle(): string | undefined {
    if (list.status === 'loading') return undefined;
    if (list.status === 'unreadable') return t('contacts.unreadable.title');
    const used = list.contacts.length;
    return used === 0
      ? t('contacts.linkHint')
      : t('contacts.usage', { used, max: MAX_CONTACT_COUNT });
  }

  return (
    <LinkRow
      icon="contacts"
      tone="accent"
      title={t('contacts.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
