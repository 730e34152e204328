import { createStore, type StoreApi } from 'zustand';

import type { ContactDetails, SosContact } from '@/lib/sos-contact';
import type { Persistence } from '@/stores/persistence';
import { STORED_VALUES, type StoredValue } from '@/stores/stored-values';

type ContactList =
  { status: 'loading' } | { status: 'unreadable' } | { status: 'loaded'; contacts: SosContact[] };

/** Every change rejects when it cannot be stored, and leaves `list` as it was. */
type ContactsState = {
  list: ContactList;
  loadContacts: () => Promise<void>;
  addContact: (details: ContactDetails) => Promise<void>;
  updateContact: (id: string, details: ContactDetails) => Promise<void>;
  deleteContact: (id: string) => Promise<void>;
  deleteAllContacts: () => Promise<void>;
};

export function selectHasNoContacts({ list }: ContactsState): boolean {
  return list.status === 'loaded' && list.contacts.length === 0;
}

export function createContactsStore(
  persistence: Persistence,
  createUuid: () => string,
): StoreApi<ContactsState> {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isMarkerStored = false;

  /** Runs operations one at a time, so that none writes a list that another has outdated. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  /** `unknown` when the read fails or the content is invalid. */
  function readPresence(
    storedValue: StoredValue<unknown>,
  ): Promise<'present' | 'absent' | 'unknown'> {
    return persistence.readValue(storedValue).then(
      (value) => (value === null ? 'absent' : 'present'),
      () => 'unknown',
    );
  }

  async function ensureInstallationMarker(): Promise<void> {
    if (isMarkerStored) return;
    await persistence.writeValue(STORED_VALUES.installationMarker, true);
    isMarkerStored = true;
  }

  /** The iOS keychain survives an uninstall; the marker, in settings storage, does not. */
  async function removeEarlierInstallationContacts(): Promise<void> {
    const markerPresence = await readPresence(STORED_VALUES.installationMarker);
    isMarkerStored = markerPresence === 'present';
    if (markerPresence !== 'absent') return;
    if ((await readPresence(STORED_VALUES.contacts)) !== 'absent') {
      await persistence.removeValue(STORED_VALUES.contacts);
    }
    // `changeContacts` retries the marker before any contact depends on it.
    await ensureInstallationMarker().catch(() => undefined);
  }

  return createStore<ContactsState>((set, get) => {
    function changeContacts(change: (contacts: SosContact[]) => SosContact[]): Promise<void> {
      return enqueueOperation(async () => {
        const { list } = get();
        if (list.status !== 'loaded') {
          throw new Error(`Cannot change contacts while list.status is "${list.status}"`);
        }
        // A list that fails its own schema would be unreadable at the next launch.
        const contacts = STORED_VALUES.contacts.schema.parse(change(list.contacts));
        // Without the marker, the next launch would remove these contacts as leftovers.
        await ensureInstallationMarker();
        await persistence.writeValue(STORED_VALUES.contacts, contacts);
        set({ list: { status: 'loaded', contacts } });
      });
    }

    return {
      list: { status: 'loading' },

      loadContacts: () =>
        enqueueOperation(async () => {
          set({ list: { status: 'loading' } });
          try {
            await removeEarlierInstallationContacts();
            const contacts = await persistence.readValue(STORED_VALUES.contacts);
            set({ list: { status: 'loaded', contacts: contacts ?? [] } });
          } catch {
            set({ list: { status: 'unreadable' } });
          }
        }),

      addContact: (details) =>
        changeContacts((contacts) => {
          const now = new Date().toISOString();
          return [...contacts, { ...details, id: createUuid(), createdAt: now, updatedAt: now }];
        }),

      updateContact: (id, details) =>
        changeContacts((contacts) =>
          contacts.map((contact) =>
            contact.id === id
              ? { ...contact, ...details, updatedAt: new Date().toISOString() }
              : contact,
          ),
        ),

      deleteContact: (id) =>
        changeContacts((contacts) => contacts.filter((contact) => contact.id !== id)),

      deleteAllContacts: () =>
        enqueueOperation(async () => {
          await persistence.removeValue(STORED_VALUES.contacts);
          set({ list: { status: 'loaded', contacts: [] } });
        }),
    };
  });
}
