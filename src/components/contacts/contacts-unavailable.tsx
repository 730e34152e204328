import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Pulse, SkeletonRows } from '@/components/ui/skeleton';
import { StatusCard } from '@/components/ui/status-card';
import { useAppStore } from '@/hooks/use-app-store';
import { useContactDeletion } from '@/hooks/use-contact-deletion';

type Props = { status: 'loading' | 'unreadable' };

export function ContactsUnavailable({ status }: Props): ReactElement {
  const { t } = useTranslation();
  const loadContacts = useAppStore('contacts', (state) => state.loadContacts);
  const { deleteAllContacts } = useContactDeletion();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  if (status === 'loading') {
    return (
      <Pulse>
        <SkeletonRows rowCount={2} />
      </Pulse>
    );
  }
  return (
    <>
      <StatusCard
        icon="lock"
        tone="danger"
        title={t('contacts.unreadable.title')}
        body={t('contacts.unreadable.body')}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={loadContacts}
        />
        <Button
          variant="danger"
          label={t('contacts.reset.action')}
          onPress={() => setIsConfirmingReset(true)}
        />
      </StatusCard>
      {isConfirmingReset && (
        <ConfirmationSheet
          title={t('contacts.reset.title')}
          body={t('contacts.reset.body')}
          confirmLabel={t('common.delete')}
          onCancel={() => setIsConfirmingReset(false)}
          onConfirm={() => {
            setIsConfirmingReset(false);
            deleteAllContacts();
          }}
        />
      )}
    </>
  );
}
