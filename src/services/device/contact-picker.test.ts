import * as Contacts from 'expo-contacts/legacy';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { contactPickerService } from '@/services/device/contact-picker';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: { cache: 'file:///cache' } }));

const mockedContacts = jest.mocked(Contacts);
const deleteDirectory = jest.fn();

function mockPickedContact(contact: Partial<Contacts.Contact>): void {
  mockedContacts.presentContactPickerAsync.mockResolvedValue(contact as Contacts.ExistingContact);
}

function mockPermission(granted: boolean): void {
  const permission = { granted } as Contacts.ContactsPermissionResponse;
  mockedContacts.requestPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest
    .mocked(Directory)
    .mockImplementation(() => ({ exists: true, delete: deleteDirectory }) as unknown as Directory);
  mockPermission(true);
  mockPickedContact({ name: 'Anna' });
});

it('returns every phone number and skips entries without one', async () => {
  mockPickedContact({
    name: 'Anna Rossi',
    phoneNumbers: [
      { label: 'home', number: '02 12345678' },
      { label: 'work' },
      { label: 'mobile', number: '333 1234567' },
    ],
  });

  await expect(contactPickerService.pickContact()).resolves.toEqual({
    status: 'picked',
    name: 'Anna Rossi',
    phoneNumbers: ['02 12345678', '333 1234567'],
  });
});

it('returns an empty list for a contact without phone numbers', async () => {
  await expect(contactPickerService.pickContact()).resolves.toMatchObject({ phoneNumbers: [] });
});

it.each([
  [{ firstName: 'Anna', lastName: 'Rossi' }, 'Anna Rossi'],
  [{ lastName: 'Rossi' }, 'Rossi'],
  [{ company: 'Hotel Roma' }, 'Hotel Roma'],
  [{}, ''],
])('derives the missing name of %j as "%s"', async (contact, expectedName) => {
  mockPickedContact(contact);

  await expect(contactPickerService.pickContact()).resolves.toMatchObject({ name: expectedName });
});

it('reports a cancelled picker', async () => {
  mockedContacts.presentContactPickerAsync.mockResolvedValue(null);

  await expect(contactPickerService.pickContact()).resolves.toEqual({ status: 'cancelled' });
});

it('rejects when the picker fails', async () => {
  mockedContacts.presentContactPickerAsync.mockRejectedValue(new Error('Picking in progress'));

  await expect(contactPickerService.pickContact()).rejects.toThrow('Picking in progress');
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('does not open the picker when the permission is denied', async () => {
    mockPermission(false);

    await expect(contactPickerService.pickContact()).resolves.toEqual({ status: 'denied' });
    expect(mockedContacts.presentContactPickerAsync).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('does not request address book access', async () => {
    await contactPickerService.pickContact();

    expect(mockedContacts.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('deletes the cached contact photo', async () => {
    await contactPickerService.pickContact();

    expect(Directory).toHaveBeenCalledWith(Paths.cache, 'Contacts');
    expect(deleteDirectory).toHaveBeenCalledTimes(1);
  });

  it('deletes the cached contact photo when the picker fails', async () => {
    mockedContacts.presentContactPickerAsync.mockRejectedValue(new Error('Serialization failed'));

    await expect(contactPickerService.pickContact()).rejects.toThrow();
    expect(deleteDirectory).toHaveBeenCalledTimes(1);
  });

  it('returns the contact when the photo cannot be deleted', async () => {
    deleteDirectory.mockImplementation(() => {
      throw new Error('Unable to delete');
    });

    await expect(contactPickerService.pickContact()).resolves.toMatchObject({ name: 'Anna' });
  });
});
