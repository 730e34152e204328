// The root module's picker returns only an identifier on iOS, and reading the contact then needs
// address book access. The legacy picker returns the whole record without it.
import * as Contacts from 'expo-contacts/legacy';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ContactPickerService, ContactPickResult } from '@/services/types';

/** The iOS picker omits `name`, although the type declares it. */
function getContactName({ name, firstName, lastName, company }: Contacts.Contact): string {
  return name || [firstName, lastName].filter(Boolean).join(' ') || company || '';
}

function getPhoneNumbers({ phoneNumbers = [] }: Contacts.Contact): string[] {
  return phoneNumbers.flatMap(({ number }) => (number ? [number] : []));
}

/** The iOS picker writes the contact's photo, unencrypted, to the cache directory. */
function deleteCachedPhotos(): void {
  try {
    const photoDirectory = new Directory(Paths.cache, 'Contacts');
    if (photoDirectory.exists) photoDirectory.delete();
  } catch {
    // The picked contact is still usable, and the next pick retries the deletion.
  }
}

async function pickContact(): Promise<ContactPickResult> {
  // Android queries the address book after the pick, with no handler for a missing permission.
  if (Platform.OS === 'android') {
    const { granted } = await Contacts.requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
  }

  try {
    const contact = await Contacts.presentContactPickerAsync();
    if (!contact) return { status: 'cancelled' };
    return {
      status: 'picked',
      name: getContactName(contact),
      phoneNumbers: getPhoneNumbers(contact),
    };
  } finally {
    if (Platform.OS === 'ios') deleteCachedPhotos();
  }
}

export const contactPickerService: ContactPickerService = { pickContact };
