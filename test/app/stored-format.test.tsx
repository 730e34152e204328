import { screen } from '@testing-library/react-native';

import { STORED_VALUES } from '@/stores/stored-values';

import storedFormat from '../fixtures/stored-format-1.json';
import { getButton, launchApp, press } from '../support/render-app';
import { ANNA, pressRole, submitContact } from '../support/sos-actions';

const [{ id: CONTACT_ID }] = JSON.parse(storedFormat.secureStorage.sosContacts).value;

// Installed apps hold this format, so the fixture never changes: a new format gets a new fixture.
describe('stored format 1', () => {
  it('opens with its settings', async () => {
    await launchApp({ ...storedFormat, languageCode: 'it' });
    await press('Settings');
    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
    expect(getButton('Appearance')).toHaveTextContent(/Dark/);
  });

  it('opens with its contacts and its fix', async () => {
    const app = await launchApp({ ...storedFormat, access: 'switchedOff' });
    await press('Ask my contacts for help', 'Send to 1 contact');
    expect(app.getDevice().handoffs).toMatchObject([
      { recipients: [ANNA.phone], body: expect.stringContaining('45.46420,9.19000 (±12 m') },
    ]);
  });

  it('has every key that the app stores', () => {
    const { settingsStorage, secureStorage } = storedFormat;
    const appKeys = Object.values(STORED_VALUES).map(({ key }) => key);
    expect(Object.keys({ ...settingsStorage, ...secureStorage }).sort()).toEqual(appKeys.sort());
  });

  it('is what the app writes', async () => {
    const app = await launchApp({ settingsStorage: {} });
    await press('Accept', 'Find nearest ER', 'Back', 'Settings');
    await pressRole('switch', /^Location tracking/);
    await pressRole('switch', /^Route estimate/);
    await press(/^Language/);
    await pressRole('radio', 'English');
    await press('Back', /^Appearance/);
    await pressRole('radio', 'Dark');
    await press('Back', /^SOS contacts/, 'Add contact');
    await submitContact('Anna', '3331234567');

    const { settingsStorage, secureStorage } = app.getDevice();
    const [{ id }] = app.readStoredValue('contacts');
    expect(settingsStorage).toEqual(storedFormat.settingsStorage);
    expect(secureStorage).toEqual({
      sosContacts: storedFormat.secureStorage.sosContacts.replace(CONTACT_ID, id),
    });
  });
});

describe('corrupt stored values', () => {
  function launchWithSettings(settings) {
    const settingsStorage = { ...storedFormat.settingsStorage, ...settings };
    return launchApp({ ...storedFormat, settingsStorage, access: 'switchedOff' });
  }

  it.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['no format version', 'true'],
    ['the wrong type', '{"formatVersion":1,"value":"true"}'],
  ])('reset only the setting with %s', async (_description, routeEstimateEnabled) => {
    await launchWithSettings({ routeEstimateEnabled });
    await press('Settings');
    expect(screen.getByRole('switch', { name: /^Route estimate/ })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: /^Location tracking/ })).toBeChecked();
  });

  it('ask for the terms again when their acceptance is corrupt', async () => {
    await launchWithSettings({ termsAcceptedVersion: '' });
    expect(getButton('Accept')).toBeEnabled();
  });

  it('keep an out-of-range fix out of the message', async () => {
    const lastFix = storedFormat.settingsStorage.lastFix.replace('45.4642', '454.642');
    const app = await launchWithSettings({ lastFix });
    await press('Share my location');
    expect(app.getDevice().handoffs[0].text).toContain('position unavailable');
  });
});
