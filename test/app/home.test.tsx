import { screen } from '@testing-library/react-native';

import { createFix, launchAndSearch, MINUTE_MS } from '../support/location-helpers';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';

describe('coverage banner', () => {
  it('reads unknown without a fix', async () => {
    await launchApp();
    expect(screen.getByText('Position unknown.')).toBeOnTheScreen();
  });

  it('reads inside Italy after a search in Milan', async () => {
    await launchAndSearch();
    await press('Back');
    expect(screen.getByText('You are in Italy.')).toBeOnTheScreen();
  });

  it('reads unknown, with the low-accuracy note, when accuracy is worse than 2 km', async () => {
    await launchAndSearch({ accuracyM: 2001 });
    await press('Back');
    expect(screen.getByText('Position unknown.')).toBeOnTheScreen();
    expect(screen.getByText('Low accuracy.')).toBeOnTheScreen();
  });

  it('returns to unknown when the fix becomes stale', async () => {
    await launchApp({ stored: { lastFix: createFix(MINUTE_MS) } });
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Position unknown.')).toBeOnTheScreen();
  });
});

describe('coordinates card', () => {
  it('shows the coordinates with their time and accuracy', async () => {
    await launchApp({ stored: { lastFix: createFix(0) } });
    expect(getButton('45.46420, 9.19000')).toHaveTextContent(/14:32 · ±12 m/);
  });

  it('labels yesterday’s fix as last known, with its date', async () => {
    await launchApp({ stored: { lastFix: createFix(24 * 60 * MINUTE_MS) } });
    expect(getButton('Last known position, 1 day ago.')).toHaveTextContent(/9 Jan 2027, 14:32/);
  });

  it('copies the coordinates', async () => {
    const app = await launchApp({ stored: { lastFix: createFix(0) } });
    await press('Copy coordinates');
    expect(app.getDevice().handoffs).toEqual([{ type: 'clipboard', text: '45.46420, 9.19000' }]);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });
});
