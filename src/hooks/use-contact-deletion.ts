import { useAppStore } from '@/hooks/use-app-store';
import { useHapticConfirmation } from '@/hooks/use-haptic-confirmation';

type ContactDeletion = {
  deleteContact: (contactId: string) => void;
  deleteAllContacts: () => void;
};

export function useContactDeletion(): ContactDeletion {
  const { deleteContact, deleteAllContacts } = useAppStore('contacts', (state) => state);
  const showToast = useAppStore('overlay', (state) => state.showToast);
  const playConfirmation = useHapticConfirmation();

  function reportDeletion(deletion: Promise<void>): void {
    deletion.then(
      () => {
        playConfirmation();
        showToast('success', 'deleted');
      },
      () => showToast('error', 'notDeleted'),
    );
  }

  return {
    deleteContact: (contactId) => reportDeletion(deleteContact(contactId)),
    deleteAllContacts: () => reportDeletion(deleteAllContacts()),
  };
}
