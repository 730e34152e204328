import { screen } from '@testing-library/react-native';

import * as facilitySearch from '@/lib/facility-search';

import { getOpenedUrls, launchAndSearch, pressSystemBack } from '../support/location-helpers';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';

describe('CALL 112', () => {
  it.each([
    ['Home', []],
    ['Results', ['Find nearest ER']],
    ['Facility detail', ['Find nearest ER', /^2, /]],
    ['Search', [/^Search by town/]],
    ['Tell 112 where you are', [/^Tell 112 where you are/]],
  ])('opens the dialer, and nothing else, from %s', async (_screenName, path) => {
    const app = await launchApp();
    await press(...path, 'CALL 112');
    expect(app.getDevice().handoffs).toEqual([{ type: 'url', url: 'tel:112' }]);
  });

  it('works while the settings are still loading', async () => {
    const app = await launchApp({ faults: { readSettingsStorage: 'hang' } });
    await press('CALL 112');
    expect(getOpenedUrls(app)).toEqual(['tel:112']);
  });

  it.each(['reject', 'hang'])('shows the number when the dialer fails: %s', async (fault) => {
    await launchApp({ faults: { openUrl: fault } });
    await press('CALL 112');
    await advanceTime(5_000);
    expect(screen.getByRole('heading', { name: 'Dial from any phone' })).toBeOnTheScreen();
    expect(screen.getByLabelText('1 1 2')).toHaveTextContent('112');
  });

  it('can be retried from the sheet that shows the number', async () => {
    const app = await launchApp({ faults: { openUrl: 'reject' } });
    await press('CALL 112');
    await app.changeDevice({ faults: {} });
    await press('CALL 112');
    expect(getOpenedUrls(app)).toEqual(['tel:112']);
  });

  it('closes the sheet, and stays on the same screen, on system Back', async () => {
    await launchAndSearch({ faults: { openUrl: 'reject' } });
    await press('CALL 112');
    await pressSystemBack();
    expect(screen.getByRole('heading', { name: 'Nearest ERs' })).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  async function launchAndCrash() {
    const search = jest.spyOn(facilitySearch, 'findNearestFacilities').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => undefined);
    const app = await launchAndSearch();
    console.error.mockClear();
    search.mockRestore();
    return app;
  }

  it('still opens the dialer after a render error', async () => {
    const app = await launchAndCrash();
    await press('CALL 112');
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(getOpenedUrls(app)).toEqual(['tel:112']);
  });

  it('returns to Home on Try again', async () => {
    await launchAndCrash();
    await press('Try again');
    expect(getButton('Find nearest ER')).toBeEnabled();
  });
});
