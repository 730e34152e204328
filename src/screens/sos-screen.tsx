import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactsUnavailable } from '@/components/contacts/contacts-unavailable';
import { ShareLocationButton } from '@/components/sos/share-location-button';
import { SosPreview } from '@/components/sos/sos-preview';
import { SosResult } from '@/components/sos/sos-result';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { useAppStore } from '@/hooks/use-app-store';
import { usePositionRequest } from '@/hooks/use-position-request';
import { useSosFlow } from '@/hooks/use-sos-flow';
import type { ScreenProps } from '@/navigation/routes';
import { selectHasNoContacts } from '@/stores/contacts-store';

/** The result replaces the preview in place: a stack transition would run under the composer. */
export function SosScreen({ navigation }: ScreenProps<'Sos'>): ReactElement {
  const { t } = useTranslation();
  // Forced, because someone on the move covers kilometres while a fix still counts as fresh.
  const request = usePositionRequest({ isForced: true });
  const list = useAppStore('contacts', (state) => state.list);
  const contacts = list.status === 'loaded' ? list.contacts : [];
  const flow = useSosFlow(contacts);

  const hasNoContacts = useAppStore('contacts', selectHasNoContacts);
  useEffect(() => {
    if (hasNoContacts) navigation.replace('Contacts', { isSosPending: true });
  }, [hasNoContacts, navigation]);

  if (list.status !== 'loaded') {
    return (
      <ScreenLayout
        header={<TitleBar title={t('sos.title')} />}
        isFooterAlwaysPinned
        footer={<ShareLocationButton />}
      >
        <ContactsUnavailable status={list.status} />
      </ScreenLayout>
    );
  }
  if (flow.attempt) return <SosResult attempt={flow.attempt} contacts={contacts} flow={flow} />;
  return <SosPreview contacts={contacts} flow={flow} request={request} />;
}
