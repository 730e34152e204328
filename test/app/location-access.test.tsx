import { screen } from '@testing-library/react-native';

import {
  changeDeviceInBackground,
  createFix,
  launchAndSearch,
  MINUTE_MS,
  PROMPT_TIMEOUT_MS,
} from '../support/location-helpers';
import { advanceTime, getButton, getResultLabels, launchApp, press } from '../support/render-app';

describe('permission prompt', () => {
  it('does not open at launch', async () => {
    const app = await launchApp();
    expect(app.getDevice().promptCount).toBe(0);
  });

  it('opens once, at the first search', async () => {
    const app = await launchAndSearch();
    await press('Back', 'Find nearest ER');
    expect(app.getDevice()).toMatchObject({ promptCount: 1, positionRequestCount: 1 });
  });

  it('does not reopen by itself after a refusal', async () => {
    const app = await launchAndSearch({ promptAnswer: 'denied' });
    await changeDeviceInBackground(app);
    expect(app.getDevice().promptCount).toBe(1);
  });

  it('leads to settings and the town search after a refusal', async () => {
    await launchAndSearch({ promptAnswer: 'blocked' });
    expect(getButton('Open settings')).toBeOnTheScreen();
    expect(getButton(/^Search by town/)).toBeOnTheScreen();
  });

  it('resumes the search when it is answered after the request has timed out', async () => {
    const app = await launchAndSearch({ faults: { requestAccess: 'hang' } });
    await advanceTime(PROMPT_TIMEOUT_MS);
    await app.changeDevice({ faults: {} });
    expect(getResultLabels()).toHaveLength(5);
  });
});

describe('refused permission', () => {
  it.each(['denied', 'blocked'])('disables the search, even with a fix: %s', async (access) => {
    await launchApp({ access, stored: { lastFix: createFix(0) } });
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
    expect(getButton('Find nearest ER')).toBeDisabled();
    expect(getButton(/^Search by town/)).toBeEnabled();
  });

  it('opens the app’s page in system settings', async () => {
    const app = await launchApp({ access: 'blocked' });
    await press('Open settings');
    expect(app.getDevice().handoffs).toEqual([{ type: 'settings', page: 'app' }]);
  });

  it('prompts again on request while the system allows it', async () => {
    await launchApp({ access: 'denied' });
    await press('Allow location');
    expect(getButton('Find nearest ER')).toBeEnabled();
  });

  it('enables the search on return from settings', async () => {
    const app = await launchApp({ access: 'blocked' });
    await changeDeviceInBackground(app, { access: 'precise' });
    expect(getButton('Find nearest ER')).toBeEnabled();
  });

  it('resumes a refused search on return from settings', async () => {
    const app = await launchAndSearch({ promptAnswer: 'blocked' });
    await changeDeviceInBackground(app, { access: 'precise' });
    expect(getResultLabels()).toHaveLength(5);
  });
});

describe('location switched off', () => {
  it('has its own words and opens the location switch', async () => {
    const app = await launchApp({ access: 'switchedOff' });
    await press('Open settings');
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
    expect(app.getDevice().handoffs).toEqual([{ type: 'settings', page: 'location' }]);
  });

  it('searches from the last fix, labelled with its age', async () => {
    await launchAndSearch({
      access: 'switchedOff',
      stored: { lastFix: createFix(14 * MINUTE_MS) },
    });
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.getByText('Last known position, 14 minutes ago.')).toBeOnTheScreen();
  });

  it('enables the search when location is switched on without leaving the app', async () => {
    const app = await launchApp({ access: 'switchedOff' });
    await app.changeDevice({ access: 'precise' });
    await advanceTime(3_000);
    expect(getButton('Find nearest ER')).toBeEnabled();
  });
});
