import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, press } from '../support/render-app';
import { launchSosPreview, YESTERDAY_FIX } from '../support/sos-actions';

const SHARE = 'Share my location';
const SLOW_GPS = { faults: { getCurrentPosition: 'hang' } };

function createShareHandoff(text) {
  return { type: 'share', text: expect.stringContaining(text) };
}

describe('Share my location', () => {
  it('shares the same text as the SOS message', async () => {
    const app = await launchSosPreview();
    await press('Send to 2 contacts', 'Done', SHARE);
    const [sms, share] = app.getDevice().handoffs;
    expect(share).toEqual({ type: 'share', text: sms.body });
  });

  it('waits visibly, and shares as soon as a fresh fix arrives', async () => {
    const app = await launchApp({ ...SLOW_GPS, stored: { lastFix: YESTERDAY_FIX } });
    await press(SHARE);
    expect(screen.getByRole('heading', { name: 'Finding your position' })).toBeOnTheScreen();

    await app.changeDevice({ faults: {} });
    expect(app.getDevice().handoffs).toEqual([createShareHandoff('45.46420,9.19000')]);
  });

  it('shares the last known position after 5 s without a fresh fix', async () => {
    const app = await launchApp({ ...SLOW_GPS, stored: { lastFix: YESTERDAY_FIX } });
    await press(SHARE);
    await advanceTime(5_000);
    expect(app.getDevice().handoffs).toEqual([createShareHandoff('last known')]);
  });

  it('shares at once, and only once, when the wait is skipped', async () => {
    const app = await launchApp(SLOW_GPS);
    await press(SHARE, 'Share now');
    await app.changeDevice({ faults: {} });
    expect(app.getDevice().handoffs).toEqual([createShareHandoff('position unavailable')]);
  });

  it('shares nothing when the wait is cancelled', async () => {
    const app = await launchApp(SLOW_GPS);
    await press(SHARE, 'Cancel');
    await advanceTime(5_000);
    expect(app.getDevice().handoffs).toEqual([]);
  });

  it('does not open the share sheet under the permission prompt', async () => {
    const app = await launchApp({ faults: { requestAccess: 'hang' } });
    await press(SHARE);
    await advanceTime(10_000);
    await app.changeDevice({ faults: {} });
    expect(app.getDevice().handoffs).toEqual([createShareHandoff('45.46420,9.19000')]);
  });

  it('does not wait when the permission is denied', async () => {
    const app = await launchApp({ promptAnswer: 'denied' });
    await press(SHARE);
    expect(app.getDevice().handoffs).toEqual([createShareHandoff('position unavailable')]);
  });
});
