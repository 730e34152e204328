import { fireEvent, screen } from '@testing-library/react-native';

import { FAULTS } from '../../dev/stand-ins/faults';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';
import {
  ANNA,
  deleteMyData,
  expectEmergencyCallToOpenDialer,
  getListedNames,
  launchContactForm,
  MARCO,
  STORAGE_TIMEOUT_MS,
  submitContact,
  YESTERDAY_FIX,
} from '../support/sos-actions';

const stored = {
  contacts: [ANNA],
  lastFix: YESTERDAY_FIX,
  routeEstimateEnabled: true,
  trackingEnabled: true,
  hasOfferedTracking: true,
  language: 'en',
  appearance: 'dark',
};
const PERMANENT_KEYS = ['installationMarker', 'termsAcceptedVersion'];
const FAILURE_TITLE = 'Not everything was deleted';

function getStoredKeys(app) {
  const { settingsStorage, secureStorage } = app.getDevice();
  return Object.keys({ ...settingsStorage, ...secureStorage }).sort();
}

describe('Delete my data', () => {
  it('deletes nothing when it is cancelled', async () => {
    const app = await launchApp({ stored });
    const initialKeys = getStoredKeys(app);
    await press('Settings', 'Delete my data', 'Cancel');
    expect(getStoredKeys(app)).toEqual(initialKeys);
  });

  it('keeps only the terms acceptance and the marker, also while tracking', async () => {
    const app = await launchApp({ stored, access: 'precise' });
    await deleteMyData();
    expect(getStoredKeys(app)).toEqual(PERMANENT_KEYS);
    expect(app.getDevice().activeWatchCount).toBe(0);
  });

  it('resets the settings and contacts on screen', async () => {
    await launchApp({ stored });
    await deleteMyData();
    expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
    expect(getButton('Appearance')).toHaveTextContent(/System/);
    expect(getButton('SOS contacts')).toHaveTextContent(/Add up to 5 people/);
  });

  it('removes the fix from the next message', async () => {
    const app = await launchApp({ stored, access: 'switchedOff' });
    await deleteMyData();
    await press('Back', 'Share my location');
    expect(app.getDevice().handoffs[0].text).toContain('position unavailable');
  });

  it('keeps a contact added afterwards across a restart', async () => {
    const app = await launchApp({ stored });
    await deleteMyData();
    await press(/^SOS contacts/, 'Add contact');
    await submitContact('Marco', MARCO.phone);
    await app.restart();
    await press(/^SOS contacts/);
    expect(getListedNames()).toEqual(['Marco']);
  });

  it('discards a position that is still in flight', async () => {
    const app = await launchApp({ faults: { getCurrentPosition: 'hang' } });
    await press('Share my location', 'Cancel');
    await deleteMyData();
    await app.changeDevice({ faults: {} });
    await press('Back');
    expect(screen.queryByText(/45\.46420/)).toBeNull();
    expect(getStoredKeys(app)).toEqual(PERMANENT_KEYS);
  });

  it('discards a fix whose write is still in flight', async () => {
    const app = await launchApp({ faults: { writeSettingsStorage: 'hang' } });
    await press('Share my location');
    await deleteMyData();
    await app.changeDevice({ faults: {} });
    expect(getStoredKeys(app)).toEqual(PERMANENT_KEYS);
  });

  it('discards a contact whose write is still in flight', async () => {
    const app = await launchContactForm({ faults: { writeSecureStorage: 'hang' } });
    await submitContact('Marco', MARCO.phone);
    await press('Back', 'Discard', 'Back');
    await deleteMyData();
    await app.changeDevice({ faults: {} });
    expect(getStoredKeys(app)).toEqual(PERMANENT_KEYS);
  });

  it('deletes corrupt contacts', async () => {
    const app = await launchApp({ secureStorage: { sosContacts: '[{' } });
    await deleteMyData();
    expect(getStoredKeys(app)).toEqual(PERMANENT_KEYS);
  });
});

describe('a partial failure of Delete my data', () => {
  describe.each(FAULTS)('with the fault "%s"', (fault) => {
    it.each([
      ['removeSecureStorage', 'lastFix'],
      ['removeSettingsStorage', 'contacts'],
    ])('in %s is reported, and still deletes %s', async (operation, deletedName) => {
      const app = await launchApp({ stored, faults: { [operation]: fault } });
      await deleteMyData();
      expect(screen.getByRole('heading', { name: FAILURE_TITLE })).toBeOnTheScreen();
      expect(app.readStoredValue(deletedName)).toBeNull();
      await expectEmergencyCallToOpenDialer(app);
    });
  });

  it('is completed by a retry', async () => {
    const app = await launchApp({ stored, faults: { removeSecureStorage: 'reject' } });
    await deleteMyData();
    await app.changeDevice({ faults: {} });
    await press('Try again');
    expect(screen.getByText('Your data has been deleted')).toBeOnTheScreen();
    expect(getStoredKeys(app)).toEqual(PERMANENT_KEYS);
  });

  it('cannot be missed by closing the sheet during the deletion', async () => {
    await launchApp({ stored, faults: { removeSecureStorage: 'hang' } });
    await press('Settings', 'Delete my data', 'Delete everything');
    fireEvent(screen.getByLabelText('Delete your data?'), 'accessibilityEscape');
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

    await advanceTime(STORAGE_TIMEOUT_MS);
    expect(screen.getByRole('heading', { name: FAILURE_TITLE })).toBeOnTheScreen();
  });
});
