import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactsUnavailable } from '@/components/contacts/contacts-unavailable';
import { SavedContactList } from '@/components/contacts/saved-contact-list';
import { ShareLocationButton } from '@/components/sos/share-location-button';
import { Button } from '@/components/ui/button';
import { CenteredMessage } from '@/components/ui/centered-message';
import { Footnote } from '@/components/ui/footnote';
import { Notice } from '@/components/ui/notice';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { useAppStore } from '@/hooks/use-app-store';
import { MAX_CONTACT_COUNT } from '@/lib/sos-contact';
import type { ScreenProps } from '@/navigation/routes';

export function ContactsScreen({ navigation, route }: ScreenProps<'Contacts'>): ReactElement {
  const { t } = useTranslation();
  const list = useAppStore('contacts', (state) => state.list);
  const isSosPending = route.params?.isSosPending ?? false;
  const header = <TitleBar title={t('contacts.title')} />;

  if (list.status !== 'loaded') {
    return (
      <ScreenLayout header={header}>
        <ContactsUnavailable status={list.status} />
      </ScreenLayout>
    );
  }

  const isEmpty = list.contacts.length === 0;
  const isFull = list.contacts.length >= MAX_CONTACT_COUNT;
  const emptyState = isSosPending ? 'emptyForSos' : 'empty';
  const footer = (
    <>
      {isFull && <Footnote isCentered text={t('contacts.full')} />}
      <Button
        variant={isSosPending ? 'secondary' : 'primary'}
        icon="add"
        label={t('contacts.add')}
        isDisabled={isFull}
        onPress={() => navigation.navigate('ContactForm')}
      />
      {isSosPending && isEmpty && <ShareLocationButton />}
      {isSosPending && !isEmpty && (
        <Button icon="message" label={t('sos.action')} onPress={() => navigation.replace('Sos')} />
      )}
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {isEmpty ? (
        <View className="grow justify-center">
          <CenteredMessage
            icon="contacts"
            tone="accent"
            title={t(`contacts.${emptyState}.title`)}
            body={t(`contacts.${emptyState}.body`)}
          />
        </View>
      ) : (
        <SavedContactList contacts={list.contacts} />
      )}
      {!isSosPending && <Notice icon="lock" body={t('contacts.storageNote')} />}
    </ScreenLayout>
  );
}
