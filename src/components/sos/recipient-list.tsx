import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ContactIdentity } from '@/components/contacts/contact-identity';
import { RowCard } from '@/components/ui/card';
import { CheckMark } from '@/components/ui/check-mark';
import { ROW_CLASS_NAME } from '@/components/ui/list-row';
import type { SosContact } from '@/lib/sos-contact';

type Props = {
  contacts: SosContact[];
  recipients: SosContact[];
  onToggle: (contactId: string) => void;
};

export function RecipientList({ contacts, recipients, onToggle }: Props): ReactElement {
  return (
    <RowCard>
      {contacts.map((contact, index) => (
        <Pressable
          key={contact.id}
          role="checkbox"
          aria-checked={recipients.includes(contact)}
          onPress={() => onToggle(contact.id)}
          className={`${ROW_CLASS_NAME} active:opacity-60`}
        >
          <ContactIdentity contact={contact} index={index} />
          <CheckMark isChecked={recipients.includes(contact)} shape="square" />
        </Pressable>
      ))}
    </RowCard>
  );
}
