import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getButton, launchApp, press } from '../support/render-app';
import {
  ANNA,
  GIULIA,
  launchSosPreview,
  MARCO,
  pressRole,
  submitContact,
  YESTERDAY_FIX,
} from '../support/sos-actions';

const SEND = 'Send to 2 contacts';
const MILAN_COORDINATES = '45.46420,9.19000';
const SLOW_GPS = { faults: { getCurrentPosition: 'hang' } };

function getShownMessage() {
  return screen.getByText(/^I need help\./).props.children;
}

describe('SOS without contacts', () => {
  it('explains why and offers Share', async () => {
    const app = await launchSosPreview({ stored: { contacts: [] } });
    expect(screen.getByRole('heading', { name: 'No contacts yet' })).toBeOnTheScreen();
    await press(/^Share my location/);
    expect(app.getDevice().handoffs).toMatchObject([{ type: 'share' }]);
  });

  it('continues to the preview once a contact is added', async () => {
    await launchSosPreview({ stored: { contacts: [] } });
    await press('Add contact');
    await submitContact('Anna', ANNA.phone);
    await press('Ask my contacts for help');
    expect(getButton('Send to 1 contact')).toBeEnabled();
  });
});

describe('SOS preview', () => {
  it('asks for location permission when it was never asked', async () => {
    const app = await launchSosPreview({ access: 'undetermined' });
    expect(app.getDevice().promptCount).toBe(1);
  });

  it('does not ask again after a denial', async () => {
    const app = await launchSosPreview({ access: 'denied' });
    expect(app.getDevice().promptCount).toBe(0);
  });

  it('prompts again on request, as after an expired one-time permission', async () => {
    await launchSosPreview({ access: 'denied' });
    await press('Turn on location');
    expect(getShownMessage()).toContain(MILAN_COORDINATES);
  });

  it('shows the last known position until a fresh one arrives', async () => {
    const app = await launchSosPreview({ ...SLOW_GPS, stored: { lastFix: YESTERDAY_FIX } });
    expect(screen.getByText(/Finding your position/)).toBeOnTheScreen();
    expect(getShownMessage()).toContain('last known position: 45.80810,9.08520');

    await app.changeDevice({ faults: {} });
    expect(getShownMessage()).toContain(`approximate position: ${MILAN_COORDINATES}`);
  });

  it('sends exactly the shown text without waiting for GPS', async () => {
    const app = await launchSosPreview({ ...SLOW_GPS, stored: { lastFix: YESTERDAY_FIX } });
    const shownMessage = getShownMessage();
    await press(SEND);
    expect(app.getDevice().handoffs).toMatchObject([{ type: 'sms', body: shownMessage }]);
  });

  it('sends the fix of yesterday as last known, with the date, when the refresh fails', async () => {
    const app = await launchSosPreview({
      stored: { lastFix: YESTERDAY_FIX },
      faults: { getCurrentPosition: 'reject' },
    });
    await press(SEND);
    expect(app.getDevice().handoffs[0].body).toMatch(/last known.*2027-01-09 18:05/);
  });

  it('relabels the position as last known once it is two minutes old', async () => {
    await launchSosPreview();
    await advanceTime(125_000);
    expect(getShownMessage()).toContain('last known');
  });

  it('offers a retry when the position request never settles', async () => {
    await launchSosPreview(SLOW_GPS);
    await advanceTime(20_000);
    expect(getButton('Update my position')).toBeEnabled();
  });

  it('sends "position unavailable" with location switched off and no fix', async () => {
    const app = await launchSosPreview({ access: 'switchedOff' });
    await press(SEND);
    expect(app.getDevice().handoffs[0].body).toContain('position unavailable');
  });

  it('leaves out an unchecked contact', async () => {
    const app = await launchSosPreview();
    await pressRole('checkbox', /^Anna/);
    await press('Send to 1 contact');
    expect(app.getDevice().handoffs).toMatchObject([{ recipients: [MARCO.phone] }]);
  });

  it('disables Send with no contact checked', async () => {
    await launchSosPreview({ stored: { contacts: [ANNA] } });
    await pressRole('checkbox', /^Anna/);
    expect(getButton('Choose a contact')).toBeDisabled();
  });

  it('opens one composer on a double tap', async () => {
    const app = await launchSosPreview({ faults: { openComposer: 'hang' } });
    fireEvent.press(getButton(SEND));
    await advanceTime(100);
    await press(SEND);
    expect(app.getDevice().handoffs).toHaveLength(1);
  });

  it.each([
    ['it', 'Chiedi aiuto ai miei contatti', 'Invia a 1 contatto', 'Ho bisogno di aiuto.'],
    ['de', 'Kontakte um Hilfe bitten', 'An 1 Kontakt senden', 'Ich brauche Hilfe.'],
  ])('writes the message in %s with decimal points', async (language, action, send, help) => {
    const app = await launchApp({ stored: { contacts: [ANNA], language } });
    await press(action, send);
    expect(app.getDevice().handoffs[0].body).toMatch(new RegExp(`^${help} .*${MILAN_COORDINATES}`));
  });
});

describe('SOS result', () => {
  it('is not announced while the composer is still open', async () => {
    const app = await launchSosPreview({ faults: { openComposer: 'hang' } });
    await press(SEND);
    await advanceTime(4_000);
    await advanceTime(1_000);
    expect(app.getDevice().announcements.join()).not.toContain('Status unknown');
  });

  it.each([
    ['sent', 'Sent'],
    ['cancelled', 'Cancelled'],
    ['unknown', 'Status unknown'],
  ])('shows the outcome "%s"', async (smsOutcome, title) => {
    await launchSosPreview({ smsOutcome });
    await press(SEND);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('shows the outcome of a composer that stays open for a minute', async () => {
    const app = await launchSosPreview({ smsOutcome: 'sent', faults: { openComposer: 'hang' } });
    await press(SEND);
    await advanceTime(60_000);
    await app.changeDevice({ faults: {} });
    expect(screen.getByRole('heading', { name: 'Sent' })).toBeOnTheScreen();
  });

  it('offers Share, with the same text, when there is no SMS service', async () => {
    const app = await launchSosPreview({ smsOutcome: 'unavailable' });
    const shownMessage = getShownMessage();
    await press(SEND, 'Share with another app');
    expect(screen.getByRole('heading', { name: /cannot send texts/ })).toBeOnTheScreen();
    expect(app.getDevice().handoffs).toEqual([{ type: 'share', text: shownMessage }]);
  });

  it('texts each of three contacts separately', async () => {
    const app = await launchSosPreview({ stored: { contacts: [ANNA, MARCO, GIULIA] } });
    await press('Send to 3 contacts', 'Text Anna', 'Text Marco', 'Text Giulia');
    const [{ body }, ...separateTexts] = app.getDevice().handoffs;
    expect(separateTexts).toEqual(
      [ANNA, MARCO, GIULIA].map(({ phone }) => ({ type: 'sms', recipients: [phone], body })),
    );
  });

  it('opens one composer on a double tap on a separate text', async () => {
    const app = await launchSosPreview();
    await press(SEND);
    await app.changeDevice({ faults: { openComposer: 'hang' }, handoffs: [] });
    await press('Text Anna', 'Text Anna');
    expect(app.getDevice().handoffs).toHaveLength(1);
  });

  it('opens the dialer for a contact', async () => {
    const app = await launchSosPreview();
    await press(SEND, 'Call Marco');
    expect(app.getDevice().handoffs.at(-1)).toEqual({ type: 'url', url: `tel:${MARCO.phone}` });
  });

  it('starts the next SOS at the preview', async () => {
    await launchSosPreview();
    await press(SEND, 'Done', 'Ask my contacts for help');
    expect(getButton(SEND)).toBeEnabled();
  });

  it('stores nothing about the attempt', async () => {
    const app = await launchSosPreview();
    const { settingsStorage, secureStorage } = app.getDevice();
    await press(SEND);
    expect(app.getDevice().settingsStorage).toEqual(settingsStorage);
    expect(app.getDevice().secureStorage).toEqual(secureStorage);
  });
});
