import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ContactIdentity } from '@/components/contacts/contact-identity';
import { RowCard } from '@/components/ui/card';
import { ROW_CLASS_NAME } from '@/components/ui/list-row';
import type { SosContact } from '@/lib/sos-contact';

type Props = { contacts: SosContact[]; renderActions: (contact: SosContact) => ReactNode };

export function ContactActionList({ contacts, renderActions }: Props): ReactElement {
  return (
    <RowCard>
      {contacts.map((contact, index) => (
        <View key={contact.id} className={`${ROW_CLASS_NAME} flex-wrap justify-end`}>
          <ContactIdentity contact={contact} index={index} />
          <View className="flex-row gap-2">{renderActions(contact)}</View>
        </View>
      ))}
    </RowCard>
  );
}
