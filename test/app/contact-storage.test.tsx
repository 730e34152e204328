import { screen } from '@testing-library/react-native';

import { FAULTS } from '../../dev/stand-ins/faults';
import { createStorageContents } from '../../dev/stand-ins/storage-stand-in';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';
import {
  ANNA,
  expectEmergencyCallToOpenDialer,
  getListedNames,
  launchContactForm,
  launchContactList,
  launchSosPreview,
  MARCO,
  STORAGE_TIMEOUT_MS,
  submitContact,
} from '../support/sos-actions';

const stored = { contacts: [ANNA] };
const NEW_INSTALLATION = { settingsStorage: {} };
const REINSTALLATION = { ...createStorageContents(stored), ...NEW_INSTALLATION };

async function restartAndListNames(app) {
  await app.restart();
  await press(/^SOS contacts/);
  return getListedNames();
}

describe.each(FAULTS)('with the fault "%s"', (fault) => {
  it('shows a failed read as an error, and the contacts after a retry', async () => {
    const app = await launchContactList({ stored, faults: { readSecureStorage: fault } });
    await advanceTime(STORAGE_TIMEOUT_MS);
    expect(screen.getByRole('heading', { name: /could not be read/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add contact' })).toBeNull();
    await expectEmergencyCallToOpenDialer(app);

    await app.changeDevice({ faults: {} });
    await press('Try again');
    expect(getListedNames()).toEqual(['Anna']);
  });

  it('keeps the form and the old list when the write fails', async () => {
    const app = await launchContactForm({ stored, faults: { writeSecureStorage: fault } });
    await submitContact('Marco', MARCO.phone);
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marco');
    expect(app.readStoredValue('contacts')).toEqual([ANNA]);
    await expectEmergencyCallToOpenDialer(app);
  });

  it('stores the contact once when a failed write is retried', async () => {
    const app = await launchContactForm({ stored, faults: { writeSecureStorage: fault } });
    await submitContact('Marco', MARCO.phone);
    await app.changeDevice({ faults: {} });
    await press('Save contact');
    expect(await restartAndListNames(app)).toEqual(['Anna', 'Marco']);
  });

  it('reports a failed deletion and keeps the contact listed', async () => {
    await launchContactList({ stored, faults: { writeSecureStorage: fault } });
    await press('Delete Anna', 'Delete');
    await advanceTime(STORAGE_TIMEOUT_MS);
    expect(screen.getByText(/Could not delete/)).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Anna']);
  });

  it('keeps the contacts when the installation marker cannot be read', async () => {
    const app = await launchApp({ stored, faults: { readSettingsStorage: fault } });
    await advanceTime(STORAGE_TIMEOUT_MS);
    await expectEmergencyCallToOpenDialer(app);
    await press('Accept', /^SOS contacts/);
    expect(getListedNames()).toEqual(['Anna']);
  });

  it('refuses a contact that the next launch would clear for lack of a marker', async () => {
    await launchApp({ ...NEW_INSTALLATION, faults: { writeSettingsStorage: fault } });
    await advanceTime(STORAGE_TIMEOUT_MS);
    await press('Accept', /^SOS contacts/, 'Add contact');
    await submitContact('Anna', ANNA.phone);
    expect(screen.getByText(/contact could not be saved/)).toBeOnTheScreen();
  });

  it('saves a contact while settings cannot be written, once the marker exists', async () => {
    const app = await launchContactForm({ faults: { writeSettingsStorage: fault } });
    await submitContact('Anna', ANNA.phone);
    expect(await restartAndListNames(app)).toEqual(['Anna']);
  });

  it('never lists leftovers that cannot be removed', async () => {
    await launchApp({ ...REINSTALLATION, faults: { removeSecureStorage: fault } });
    await advanceTime(STORAGE_TIMEOUT_MS);
    await press('Accept', /^SOS contacts/);
    expect(screen.getByRole('heading', { name: /could not be read/ })).toBeOnTheScreen();
  });

  it('needs no removal on a first installation', async () => {
    await launchApp({ ...NEW_INSTALLATION, faults: { removeSecureStorage: fault } });
    await press('Accept', /^SOS contacts/);
    expect(getButton('Add contact')).toBeEnabled();
  });
});

describe('installation marker', () => {
  it('clears the contacts of an earlier installation', async () => {
    const app = await launchApp(REINSTALLATION);
    expect(app.getDevice().secureStorage).toEqual({});
  });

  it('keeps a contact added after the marker failed to store at first launch', async () => {
    const app = await launchApp({ ...REINSTALLATION, faults: { writeSettingsStorage: 'reject' } });
    await app.changeDevice({ faults: {} });
    await press('Accept', /^SOS contacts/, 'Add contact');
    await submitContact('Marco', MARCO.phone);
    expect(await restartAndListNames(app)).toEqual(['Marco']);
  });

  it('keeps the contacts when the marker is corrupt', async () => {
    await launchContactList({ stored: { ...stored, installationMarker: 'corrupt' } });
    expect(getListedNames()).toEqual(['Anna']);
  });
});

describe('unreadable contacts', () => {
  const secureStorage = { sosContacts: '{"formatVersion":1,"value":[{"name":"An' };

  it('leaves corrupt contacts untouched', async () => {
    const app = await launchContactList({ secureStorage });
    await press('Try again');
    expect(app.getDevice().secureStorage).toEqual(secureStorage);
  });

  it('starts with an empty list after confirmation', async () => {
    await launchContactList({ secureStorage });
    await press('Start with an empty list', 'Delete');
    expect(getButton('Add contact')).toBeEnabled();
  });

  it('lets SOS share the location instead', async () => {
    const app = await launchSosPreview({ secureStorage });
    await press(/^Share my location/);
    expect(app.getDevice().handoffs).toMatchObject([{ type: 'share' }]);
  });
});
