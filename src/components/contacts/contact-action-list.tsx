import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ContactIdentity } from '@/components/contacts/contact-identity';
import { RowCard } from '@/components/ui/card';
import { ROW_CLASS_NAME } from '@/components/ui/list-row';
import type { SosContact } from '@/lib/sos-contact';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { contacts: SosContact[]; renderActions: (contact: SosContact) => ReactNode };

export function ContactActionList({ contacts, renderActions }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <RowCard>
      {contacts.map((contact, index) => (
        <View key={contact.id} className={isLargeText ? 'gap-2 py-3' : ROW_CLASS_NAME}>
          <View className={isLargeText ? 'flex-row' : 'flex-1 flex-row'}>
            <ContactIdentity contact={contact} index={index} />
          </View>
          <View className="flex-row gap-2">{renderActions(contact)}</View>
        </View>
      ))}
    </RowCard>
  );
}
