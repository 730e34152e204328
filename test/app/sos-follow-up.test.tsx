import { screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import { getButton, press } from '../support/render-app';
import { launchSosPreview, MARCO, pressRole } from '../support/sos-actions';

const SEND = 'Send to 2 contacts';
const FOLLOW_UP = 'Send the new position';
const MILAN_COORDINATES = '45.46420,9.19000';
const SLOW_GPS = { faults: { getCurrentPosition: 'hang' } };

describe('SOS follow-up', () => {
  it('sends a position that arrives after the text to the same recipients', async () => {
    const app = await launchSosPreview(SLOW_GPS);
    await pressRole('checkbox', /^Anna/);
    await press('Send to 1 contact');
    await app.changeDevice({ faults: {} });
    await press(FOLLOW_UP);

    expect(app.getDevice().handoffs.at(-1)).toMatchObject({
      recipients: [MARCO.phone],
      body: expect.stringContaining(MILAN_COORDINATES),
    });
  });

  it('is withdrawn once it is sent', async () => {
    const app = await launchSosPreview(SLOW_GPS);
    await press(SEND);
    await app.changeDevice({ faults: {} });
    await press(FOLLOW_UP);
    expect(screen.queryByRole('button', { name: FOLLOW_UP })).toBeNull();
  });

  it('is still offered after it is cancelled', async () => {
    const app = await launchSosPreview(SLOW_GPS);
    await press(SEND);
    await app.changeDevice({ faults: {}, smsOutcome: 'cancelled' });
    await press(FOLLOW_UP);
    expect(getButton(FOLLOW_UP)).toBeEnabled();
  });

  it('is not offered for a new reading of the same position', async () => {
    const app = await launchSosPreview({ ...SLOW_GPS, cachedPositionAgeS: 30 });
    await press(SEND);
    await app.changeDevice({ faults: {} });
    expect(screen.queryByRole('button', { name: FOLLOW_UP })).toBeNull();
  });

  it.each([
    ['elsewhere', { position: SAMPLE_POSITIONS.Como }],
    ['more accurate', { accuracyM: 10 }],
  ])('is offered when the new reading is %s', async (_description, change) => {
    const app = await launchSosPreview({ ...SLOW_GPS, cachedPositionAgeS: 30, accuracyM: 900 });
    await press(SEND);
    await app.changeDevice({ ...change, faults: {} });
    expect(getButton(FOLLOW_UP)).toBeEnabled();
  });

  it('is still offered after a separate text is cancelled', async () => {
    const app = await launchSosPreview({ faults: { getCurrentPosition: 'hang' } });
    await press('Send to 2 contacts');
    await app.changeDevice({ smsOutcome: 'cancelled' });
    await press('Text Anna');
    await app.changeDevice({ faults: {} });
    expect(getButton('Send the new position')).toBeEnabled();
  });
});
