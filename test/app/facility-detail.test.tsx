import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CATALOG_META } from '@/lib/catalog';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import { getOpenedUrls, launchAndSearch, MINUTE_MS } from '../support/location-helpers';
import { advanceTime, press } from '../support/render-app';

const NAVIGATION_URLS = {
  ios: 'https://maps.apple.com/?ll=45.45990,9.19560&q=Ospedale%20Maggiore%20Policlinico',
  android: 'geo:0,0?q=45.45990,9.19560(Ospedale%20Maggiore%20Policlinico)',
};

async function openFirstResult(setup = {}) {
  const app = await launchAndSearch(setup);
  await press(/^1[ ,]/);
  return app;
}

describe('facility detail', () => {
  it('shows the name, type, distance, address, coordinates and data year', async () => {
    await openFirstResult();
    const expectedTexts = [
      'Ospedale Maggiore Policlinico',
      'General ER',
      '0.6 km',
      'Via Francesco Sforza 28',
      '45.45990, 9.19560',
      new RegExp(`${CATALOG_META.dataYear}`),
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('states a restriction', async () => {
    await openFirstResult({ position: SAMPLE_POSITIONS.Rome });
    expect(screen.getByText('Children only. This is not a general emergency room.')).toBeVisible();
  });

  it('notes an approximate facility position', async () => {
    await openFirstResult({ position: SAMPLE_POSITIONS.Lampedusa });
    expect(screen.getByText('Approximate location.')).toBeOnTheScreen();
  });

  it('says that no road leads to a facility across the sea', async () => {
    await openFirstResult({ position: SAMPLE_POSITIONS.Giglio });
    expect(screen.getByText(/Across the water\. You cannot get there by road/)).toBeOnTheScreen();
  });

  it('attributes the distance to the last known position once the fix is stale', async () => {
    await openFirstResult();
    await advanceTime(3 * MINUTE_MS);
    expect(screen.getByText(/from your last known position \(3 minutes ago\)/)).toBeOnTheScreen();
  });

  it('copies the facility’s coordinates', async () => {
    const app = await openFirstResult();
    await press('Copy coordinates');
    expect(app.getDevice().handoffs).toEqual([{ type: 'clipboard', text: '45.45990, 9.19560' }]);
  });

  it('shares the facility’s name, address and map link', async () => {
    const app = await openFirstResult();
    await press('Share');
    const text = [
      'Ospedale Maggiore Policlinico',
      'Via Francesco Sforza 28, Milano (MI)',
      'https://maps.google.com/?q=45.45990,9.19560',
    ].join('\n');
    expect(app.getDevice().handoffs).toEqual([{ type: 'share', text }]);
  });
});

describe('GO', () => {
  it('opens the platform’s navigation with the coordinates and the name', async () => {
    const app = await openFirstResult();
    await press(/^GO/);
    expect(getOpenedUrls(app)).toEqual([NAVIGATION_URLS[Platform.OS]]);
  });

  it.each(['reject', 'hang'])('offers the coordinates when navigation fails: %s', async (fault) => {
    const app = await openFirstResult({ faults: { openUrl: fault } });
    await press(/^GO/);
    await advanceTime(5_000);
    expect(screen.getByRole('heading', { name: 'No navigation app opened' })).toBeOnTheScreen();

    await press('Copy coordinates');
    expect(app.getDevice().handoffs).toEqual([{ type: 'clipboard', text: '45.45990, 9.19560' }]);
  });

  it('withdraws the failure when the navigation app opens late', async () => {
    const app = await openFirstResult({ faults: { openUrl: 'hang' } });
    await press(/^GO/);
    await advanceTime(5_000);
    await app.changeDevice({ faults: {} });
    expect(getOpenedUrls(app)).toHaveLength(1);
    expect(screen.queryByText('No navigation app opened')).toBeNull();
  });
});
