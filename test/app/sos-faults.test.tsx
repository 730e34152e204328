import { fireEvent, screen } from '@testing-library/react-native';

import { FAULTS } from '../../dev/stand-ins/faults';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';
import {
  ANNA,
  expectEmergencyCallToOpenDialer,
  getListedNames,
  launchContactForm,
  launchSosPreview,
  MARCO,
  submitContact,
} from '../support/sos-actions';

const SEND = 'Send to 2 contacts';
const MAX_WAIT_MS = 3_000;

describe('SMS faults', () => {
  it.each(FAULTS)('opens the composer despite "%s" in the availability check', async (fault) => {
    const app = await launchSosPreview({ faults: { isSmsAvailable: fault } });
    await press(SEND);
    await advanceTime(MAX_WAIT_MS);
    expect(app.getDevice().handoffs).toMatchObject([{ type: 'sms' }]);
  });

  it.each([
    ['reject', 'The text did not go out'],
    ['hang', 'Status unknown'],
    ['garbage', 'Status unknown'],
  ])('answers "%s" in the composer with "%s" and Share', async (fault, title) => {
    const app = await launchSosPreview({ faults: { openComposer: fault } });
    await press(SEND);
    await advanceTime(MAX_WAIT_MS);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(getButton('Share with another app')).toBeEnabled();
    await expectEmergencyCallToOpenDialer(app);
  });

  it.each([
    ['reject', 'Try again'],
    ['hang', 'Send again'],
  ])('can send again after "%s" in the composer', async (fault, retryLabel) => {
    const app = await launchSosPreview({ faults: { openComposer: fault } });
    await press(SEND);
    await advanceTime(MAX_WAIT_MS);
    await press(retryLabel, SEND);
    expect(app.getDevice().handoffs).toHaveLength(2);
  });
});

describe('picker faults', () => {
  it.each(['reject', 'garbage'])('points to manual entry after "%s"', async (fault) => {
    await launchContactForm({ faults: { pickContact: fault } });
    await press('Choose from address book');
    expect(screen.getByText(/address book did not open/)).toBeOnTheScreen();
  });

  it('allows manual entry while the picker hangs', async () => {
    await launchContactForm({ faults: { pickContact: 'hang' } });
    await press('Choose from address book');
    await submitContact('Anna', ANNA.phone);
    expect(getListedNames()).toEqual(['Anna']);
  });
});

describe('share faults', () => {
  it('offers the text for copying when the share sheet rejects', async () => {
    const app = await launchApp({ faults: { shareText: 'reject' } });
    await press('Share my location', 'Copy text');
    expect(app.getDevice().handoffs).toEqual([
      { type: 'clipboard', text: expect.stringContaining('45.46420,9.19000') },
    ]);
  });

  it.each(['hang', 'garbage'])('leaves Home usable after "%s"', async (fault) => {
    const app = await launchApp({ faults: { shareText: fault } });
    await press('Share my location');
    expect(getButton('Share my location')).toBeEnabled();
    await expectEmergencyCallToOpenDialer(app);
  });
});

describe('createUuid faults', () => {
  it.each(['reject', 'garbage'])('reports "%s" and keeps the stored list', async (fault) => {
    const app = await launchContactForm({
      stored: { contacts: [ANNA] },
      faults: { createUuid: fault },
    });
    await submitContact('Marco', MARCO.phone);
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(app.readStoredValue('contacts')).toEqual([ANNA]);
  });
});

describe('haptics', () => {
  it.each([
    ['an SOS', ['Ask my contacts for help', SEND]],
    ['a save', [/^SOS contacts/, 'Edit Anna', 'Save contact']],
    ['a contact deletion', [/^SOS contacts/, 'Delete Anna', 'Delete']],
    ['Delete my data', ['Settings', 'Delete my data', 'Delete everything']],
  ])('confirm %s', async (_description, buttonNames) => {
    const app = await launchApp({ stored: { contacts: [ANNA, MARCO] } });
    await press(...buttonNames);
    expect(app.getDevice().hapticCount).toBe(1);
  });

  it('confirm a double tap on the follow-up text once', async () => {
    const app = await launchSosPreview({ faults: { getCurrentPosition: 'hang' } });
    await press(SEND);
    await app.changeDevice({ faults: {}, hapticCount: 0 });

    fireEvent.press(getButton('Send the new position'));
    fireEvent.press(getButton('Send the new position'));
    await advanceTime();

    expect(app.getDevice().hapticCount).toBe(1);
  });

  it('do not confirm a failed save', async () => {
    const app = await launchContactForm({ faults: { writeSecureStorage: 'reject' } });
    await submitContact('Anna', ANNA.phone);
    expect(app.getDevice().hapticCount).toBe(0);
  });

  it.each(FAULTS)('do not delay a save or an SOS with the fault "%s"', async (fault) => {
    const app = await launchSosPreview({ stored: { contacts: [] }, faults: { playHaptic: fault } });
    await press('Add contact');
    await submitContact('Anna', ANNA.phone);
    await press('Ask my contacts for help', 'Send to 1 contact');
    expect(app.getDevice().handoffs).toMatchObject([{ type: 'sms' }]);
  });
});
