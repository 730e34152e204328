import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactActionList } from '@/components/contacts/contact-action-list';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { GroupHeading } from '@/components/ui/group-heading';
import { IconButton } from '@/components/ui/icon-button';
import { useContactDeletion } from '@/hooks/use-contact-deletion';
import { MAX_CONTACT_COUNT, type SosContact } from '@/lib/sos-contact';

type Props = { contacts: SosContact[] };

export function SavedContactList({ contacts }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteContact } = useContactDeletion();
  const [contactToDelete, setContactToDelete] = useState<SosContact | null>(null);

  return (
    <>
      <GroupHeading
        title={t('contacts.usage', { used: contacts.length, max: MAX_CONTACT_COUNT })}
      />
      <ContactActionList
        contacts={contacts}
        renderActions={(contact) => (
          <>
            <IconButton
              icon="edit"
              tone="neutral"
              label={t('contacts.editName', { name: contact.name })}
              onPress={() => navigation.navigate('ContactForm', { contactId: contact.id })}
            />
            <IconButton
              icon="delete"
              tone="danger"
              label={t('contacts.deleteName', { name: contact.name })}
              onPress={() => setContactToDelete(contact)}
            />
          </>
        )}
      />
      {contactToDelete && (
        <ConfirmationSheet
          title={t('contacts.deletion.title', { name: contactToDelete.name })}
          body={t('contacts.deletion.body')}
          confirmLabel={t('common.delete')}
          onCancel={() => setContactToDelete(null)}
          onConfirm={() => {
            setContactToDelete(null);
            deleteContact(contactToDelete.id);
          }}
        />
      )}
    </>
  );
}
