import { screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import { createFix, getOpenedUrls, MINUTE_MS } from '../support/location-helpers';
import { getButton, launchApp, press } from '../support/render-app';

async function openWhereAmI(setup = {}) {
  const app = await launchApp(setup);
  await press(/^Tell 1 1 2 where you are/);
  return app;
}

describe('Tell 112 where you are', () => {
  it('gets a position and shows its coordinates, time and accuracy', async () => {
    await openWhereAmI();
    expect(screen.getByText('45.46420')).toBeOnTheScreen();
    expect(screen.getByText('9.19000')).toBeOnTheScreen();
    expect(screen.getByText('Position: 14:32 · ±12 m')).toBeOnTheScreen();
  });

  it('gets a fresh position on Refresh', async () => {
    const app = await openWhereAmI();
    await app.changeDevice({ position: SAMPLE_POSITIONS.Como });
    await press('Refresh');
    expect(screen.getByText('45.80810')).toBeOnTheScreen();
  });

  it('gives a distance and direction from the centre of Fiumicino in Ostia', async () => {
    await openWhereAmI({ position: SAMPLE_POSITIONS.Ostia });
    expect(screen.getByText(/Fiumicino/)).toHaveTextContent(
      'About 5 km south-east of the centre of Fiumicino (RM)',
    );
  });

  it.each([
    ['outside Italy', { position: SAMPLE_POSITIONS.Vatican }],
    ['with low accuracy', { accuracyM: 5000 }],
  ])('names no town %s', async (_condition, setup) => {
    await openWhereAmI(setup);
    expect(screen.getByText('Latitude')).toBeOnTheScreen();
    expect(screen.queryByText(/centre of/)).toBeNull();
  });

  it('says what to tell the operator, and offers a retry, without a position', async () => {
    await openWhereAmI({ faults: { getCurrentPosition: 'reject' } });
    expect(screen.getByText(/Say the town, a street or a landmark/)).toBeOnTheScreen();
    expect(getButton('Try again')).toBeOnTheScreen();
  });

  it.each([
    [/^Call 1 1 8/, 'tel:118'],
    [/^Call 1 1 6 1 1 7/, 'tel:116117'],
    [/^Call 8 0 0 8 0 0 1 1 2/, 'tel:800800112'],
  ])('opens the dialer from %s', async (label, url) => {
    const app = await openWhereAmI({ access: 'blocked' });
    await press(label);
    expect(getOpenedUrls(app)).toEqual([url]);
  });
});

describe('Italian sentences', () => {
  it('come with their meaning and the coordinates', async () => {
    await openWhereAmI();
    expect(screen.getByText('Le mie coordinate sono 45.46420, 9.19000')).toBeOnTheScreen();
    expect(screen.getByText('My coordinates are 45.46420, 9.19000')).toBeOnTheScreen();
  });

  it('never present an old fix as current', async () => {
    await openWhereAmI({ access: 'switchedOff', stored: { lastFix: createFix(30 * MINUTE_MS) } });
    expect(screen.getByText('Last known position, 30 minutes ago.')).toBeOnTheScreen();
    expect(screen.getByText(/^My last known coordinates are/)).toBeOnTheScreen();
  });

  it('are left out for an Italian user', async () => {
    await launchApp({ languageCode: 'it' });
    await press(/dove sei/);
    expect(screen.getByText('45.46420')).toBeOnTheScreen();
    expect(screen.queryByText(/Le mie coordinate sono/)).toBeNull();
  });
});
