import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS, SAMPLE_POSITIONS } from '../../dev/samples';
import { getButton, getResultLabels, launchApp, press, typeText } from '../support/render-app';

async function addContact(name, phone) {
  await press('Add contact');
  await typeText('Name', name);
  await typeText('Phone number', phone);
  await press('Save contact');
}

describe('acceptance checks', () => {
  it('1. lists five Milan facilities by distance while offline', async () => {
    await launchApp({ isOnline: false, position: SAMPLE_POSITIONS.Milan });
    await press('Find nearest ER');
    expect(getResultLabels()).toEqual([
      expect.stringMatching(/Maggiore Policlinico, Milano \(MI\).* 0\.6\skm/),
      expect.stringMatching(/Gaetano Pini, Milano \(MI\).* 1\.0\skm/),
      expect.stringMatching(/San Giuseppe, Milano \(MI\).* 1\.4\skm/),
      expect.stringMatching(/Fatebenefratelli, Milano \(MI\).* 1\.7\skm/),
      expect.stringMatching(/Macedonio Melloni, Milano \(MI\).* 2\.3\skm/),
    ]);
  });

  it('2. blocks the list in Munich until the outside-Italy notice is dismissed', async () => {
    await launchApp({ position: SAMPLE_POSITIONS.Munich });
    await press('Find nearest ER');
    expect(screen.getByRole('heading', { name: 'You are outside Italy' })).toBeOnTheScreen();
    expect(screen.queryByText(/Ospedale/, { includeHiddenElements: true })).toBeNull();

    await press('Show the Italian list anyway');
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.getByText('Not relevant abroad.')).toBeOnTheScreen();
  });

  it('3. shows coverage as outside in San Marino', async () => {
    await launchApp({ position: SAMPLE_POSITIONS['San Marino'] });
    await press('Find nearest ER', 'Show the Italian list anyway', 'Back');
    expect(screen.getByText('You are outside Italy.')).toBeOnTheScreen();
  });

  it('4. shows the border warning in Como', async () => {
    await launchApp({ position: SAMPLE_POSITIONS.Como });
    await press('Find nearest ER');
    expect(screen.getByText('Close to the border.')).toBeOnTheScreen();
  });

  it('5. makes no routing request with fresh settings', async () => {
    const app = await launchApp({ isOnline: true });
    await press('Find nearest ER');
    expect(getResultLabels()).toHaveLength(5);
    expect(app.getDevice().routeRequests).toEqual([]);
  });

  it('6. shows "estimate unavailable" and the list when the routing service fails', async () => {
    await launchApp({
      stored: { routeEstimateEnabled: true },
      faults: { estimateRoute: 'reject' },
    });
    await press('Find nearest ER');
    expect(getResultLabels()[0]).toContain('estimate unavailable');
    expect(getResultLabels()).toHaveLength(5);
  });

  it('7. opens the dialer with 112 before the terms are accepted', async () => {
    const app = await launchApp({ settingsStorage: {} });
    expect(getButton('Accept')).toBeOnTheScreen();
    await press('CALL 112');
    expect(app.getDevice().handoffs).toEqual([{ type: 'url', url: 'tel:112' }]);
  });

  it('8. disables Add at five contacts and enables it after a deletion', async () => {
    await launchApp({ stored: { contacts: SAMPLE_CONTACTS } });
    await press('SOS contacts');
    expect(getButton('Add contact')).toBeDisabled();

    await press('Delete Anna', 'Delete');
    expect(getButton('Add contact')).toBeEnabled();
  });

  it('9. saves 3331234567 as +393331234567 and rejects it the second time', async () => {
    const app = await launchApp();
    await press('SOS contacts');
    await addContact('Anna', '3331234567');
    await addContact('Anna', '3331234567');

    expect(screen.getByText('This number is already saved for Anna.')).toBeOnTheScreen();
    expect(app.readStoredValue('contacts')).toMatchObject([
      { name: 'Anna', phone: '+393331234567' },
    ]);
  });

  it('10. opens the composer with both numbers and the coordinates', async () => {
    const app = await launchApp({ stored: { contacts: SAMPLE_CONTACTS.slice(0, 2) } });
    await press('Ask my contacts for help', 'Send to 2 contacts');
    expect(app.getDevice().handoffs).toEqual([
      {
        type: 'sms',
        recipients: ['+393331234567', '+393477654321'],
        body: expect.stringContaining('45.46420,9.19000'),
      },
    ]);
  });

  it('11. has no contacts and no fix after Delete my data and a restart', async () => {
    const app = await launchApp({ stored: { contacts: SAMPLE_CONTACTS } });
    await press('Find nearest ER', 'Back');
    expect(app.readStoredValue('lastFix')).not.toBeNull();

    await press('Settings', 'Delete my data', 'Delete everything');
    await app.restart();

    expect(screen.getByText('Add up to 5 people')).toBeOnTheScreen();
    expect(screen.queryByText(/45\.46420/)).toBeNull();
    expect([app.readStoredValue('contacts'), app.readStoredValue('lastFix')]).toEqual([null, null]);
  });
});
