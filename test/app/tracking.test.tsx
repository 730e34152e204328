import { screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import {
  changeDeviceInBackground,
  getOpenedUrls,
  launchAndSearch,
  MINUTE_MS,
} from '../support/location-helpers';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';

const OFFER_TITLE = 'Save a tap next time';

function launchWithTracking(setup = {}) {
  return launchApp({ access: 'precise', stored: { trackingEnabled: true }, ...setup });
}

describe('tracking off', () => {
  it('reads no position until the user asks', async () => {
    const app = await launchApp({ access: 'precise', cachedPositionAgeS: 0 });
    await changeDeviceInBackground(app);
    expect(app.getDevice()).toMatchObject({ activeWatchCount: 0, positionRequestCount: 0 });
    expect(screen.getByText('Position unknown.')).toBeOnTheScreen();
  });
});

describe('tracking on', () => {
  it('opens navigation one tap from launch', async () => {
    const app = await launchWithTracking();
    await press('GO to Ospedale Maggiore Policlinico');
    expect(getOpenedUrls(app)).toEqual([expect.stringContaining('45.45990,9.19560')]);
  });

  it('shows the primary facility and mentions a closer restricted one', async () => {
    await launchWithTracking({ position: SAMPLE_POSITIONS.Rome });
    expect(getButton(/Ospedale Santo Spirito, .*0\.7\skm/)).toBeOnTheScreen();
    expect(screen.getByText(/Closer, at 0\.5 km: .*Bambino Gesù \(Children only\)/)).toBeVisible();
  });

  it('follows the user, border warning included', async () => {
    const app = await launchWithTracking();
    await app.changeDevice({ position: SAMPLE_POSITIONS.Como });
    expect(getButton('GO to Ospedale Valduce')).toBeOnTheScreen();
    expect(screen.getByText('Close to the border.')).toBeOnTheScreen();
  });

  it('shows the warning instead of a facility abroad', async () => {
    await launchWithTracking({ position: SAMPLE_POSITIONS.Munich });
    expect(screen.getByRole('heading', { name: 'You are outside Italy' })).toBeOnTheScreen();
    expect(screen.queryByText(/Ospedale/)).toBeNull();
  });

  it('stops in the background', async () => {
    const app = await launchWithTracking();
    await app.changeDevice({ isForeground: false });
    expect(app.getDevice().activeWatchCount).toBe(0);
  });

  it('resumes on return to the app', async () => {
    const app = await launchWithTracking();
    await changeDeviceInBackground(app, { position: SAMPLE_POSITIONS.Como });
    expect(getButton('GO to Ospedale Valduce')).toBeOnTheScreen();
  });

  it('withdraws the facility when updates stop for 2 minutes', async () => {
    const app = await launchWithTracking();
    await app.changeDevice({ faults: { watchPosition: 'hang' } });
    await advanceTime(2 * MINUTE_MS);
    expect(screen.queryByRole('button', { name: /^GO/ })).toBeNull();
    expect(getButton('Find nearest ER')).toBeEnabled();
  });

  it('stops when the permission is revoked', async () => {
    const app = await launchWithTracking();
    await changeDeviceInBackground(app, { access: 'blocked' });
    expect(app.getDevice().activeWatchCount).toBe(0);
    expect(screen.queryByRole('button', { name: /^GO/ })).toBeNull();
  });
});

describe('tracking offer', () => {
  it('turns tracking on after the first successful search', async () => {
    const app = await launchAndSearch();
    await press('Back', 'Turn on');
    expect(getButton('GO to Ospedale Maggiore Policlinico')).toBeOnTheScreen();
    expect(app.readStoredValue('trackingEnabled')).toBe(true);
  });

  it('does not return once declined', async () => {
    await launchAndSearch();
    await press('Back', 'No thanks', 'Find nearest ER', 'Back');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('does not return after a restart when it was ignored', async () => {
    const app = await launchAndSearch();
    await press('Back');
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();

    await app.restart();
    await press('Find nearest ER', 'Back');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it.each([
    ['the search failed', { faults: { getCurrentPosition: 'reject' } }],
    ['tracking is already on', { stored: { trackingEnabled: true } }],
  ])('is not made when %s', async (_reason, setup) => {
    await launchAndSearch(setup);
    await press('Back');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
