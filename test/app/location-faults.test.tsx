import { screen } from '@testing-library/react-native';

import { FAULTS } from '../../dev/stand-ins/faults';
import {
  createFix,
  getOpenedUrls,
  launchAndSearch,
  PROMPT_TIMEOUT_MS,
} from '../support/location-helpers';
import { advanceTime, getButton, getResultLabels, launchApp, press } from '../support/render-app';

/** Synchronous operations cannot hang. */
const SYNCHRONOUS_FAULTS = ['reject', 'garbage'];

function combineCases(operations, faults) {
  return operations.flatMap((operation) => faults.map((fault) => [operation, fault]));
}

describe('faults that must not stop a search', () => {
  it.each([
    ...combineCases(['getAccess', 'getLastKnownPosition', 'watchPosition'], FAULTS),
    ...combineCases(['screenReader', 'getLocale', 'getFontScale'], SYNCHRONOUS_FAULTS),
  ])('%s: %s, from launch', async (operation, fault) => {
    const app = await launchAndSearch({
      access: 'precise',
      stored: { trackingEnabled: true },
      faults: { [operation]: fault },
    });
    await advanceTime(3_000);
    await press('CALL 112');
    expect(getResultLabels()).toHaveLength(5);
    expect(getButton('Refresh')).toBeEnabled();
    expect(getOpenedUrls(app)).toEqual(['tel:112']);
  });
});

describe.each([
  ['Results', 'Find nearest ER'],
  ['Tell 112 where you are', /^Tell 1 1 2 where you are/],
])('faults that leave %s without a position', (_screenName, buttonName) => {
  it.each(combineCases(['requestAccess', 'getCurrentPosition'], FAULTS))(
    '%s: %s ends in a retry, the town search and CALL 112',
    async (operation, fault) => {
      const app = await launchApp({ faults: { [operation]: fault } });
      await press(buttonName);
      await advanceTime(PROMPT_TIMEOUT_MS);
      await press('CALL 112');
      expect(getButton('Try again')).toBeOnTheScreen();
      expect(getButton(/^Search by town/)).toBeOnTheScreen();
      expect(getOpenedUrls(app)).toEqual(['tel:112']);
    },
  );
});

describe('Open settings', () => {
  it.each(['reject', 'hang'])('says where to go when settings do not open: %s', async (fault) => {
    await launchApp({ access: 'blocked', faults: { openSettings: fault } });
    await press('Open settings');
    await advanceTime(5_000);
    expect(screen.getByText(/Settings did not open/)).toBeOnTheScreen();
  });

  it.each(FAULTS)('still opens when the permission request fails: %s', async (fault) => {
    const app = await launchApp({ access: 'blocked', faults: { requestAccess: fault } });
    await press('Open settings');
    await advanceTime(PROMPT_TIMEOUT_MS);
    expect(app.getDevice().handoffs).toEqual([{ type: 'settings', page: 'app' }]);
  });
});

describe('Copy coordinates', () => {
  it.each(['reject', 'hang'])('says what to do when the clipboard fails: %s', async (fault) => {
    await launchApp({ stored: { lastFix: createFix(0) }, faults: { copyText: fault } });
    await press('Copy coordinates');
    await advanceTime(5_000);
    expect(screen.getByText(/Could not copy\. Read it from the screen/)).toBeOnTheScreen();
  });
});

// These operations resolve without a value, so garbage cannot be told from success.
describe('garbage from a hand-off', () => {
  it.each([
    ['openUrl', 'CALL 112'],
    ['openSettings', 'Open settings'],
    ['copyText', 'Copy coordinates'],
  ])('%s leaves %s usable', async (operation, buttonName) => {
    const app = await launchApp({
      access: 'blocked',
      stored: { lastFix: createFix(0) },
      faults: { [operation]: 'garbage' },
    });
    await press(buttonName);
    await app.changeDevice({ faults: {} });
    await press(buttonName);
    expect(app.getDevice().handoffs).toHaveLength(1);
  });
});
