import { screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import {
  createFix,
  getOpenedUrls,
  launchAndSearch,
  MINUTE_MS,
  pressSystemBack,
} from '../support/location-helpers';
import { getButton, getResultLabels, press } from '../support/render-app';

const IN_MUNICH = { position: SAMPLE_POSITIONS.Munich };

describe('outside-Italy notice', () => {
  it('dials 112 and stays open', async () => {
    const app = await launchAndSearch(IN_MUNICH);
    await press('Call local emergency services');
    expect(getOpenedUrls(app)).toEqual(['tel:112']);
    expect(screen.getByRole('heading', { name: 'You are outside Italy' })).toBeOnTheScreen();
  });

  it('returns to Home, not to the list, on system Back', async () => {
    await launchAndSearch(IN_MUNICH);
    await pressSystemBack();
    expect(getButton('Find nearest ER')).toBeOnTheScreen();
    expect(screen.queryByText(/Ospedale/, { includeHiddenElements: true })).toBeNull();
  });

  it('still blocks the list after system Back closes a dialer failure above it', async () => {
    await launchAndSearch({ ...IN_MUNICH, faults: { openUrl: 'reject' } });
    await press('Call local emergency services');
    await pressSystemBack();
    expect(screen.getByRole('heading', { name: 'You are outside Italy' })).toBeOnTheScreen();
  });

  it('blocks the next search again', async () => {
    await launchAndSearch(IN_MUNICH);
    await press('Show the Italian list anyway', 'Back', 'Find nearest ER');
    expect(screen.getByRole('heading', { name: 'You are outside Italy' })).toBeOnTheScreen();
  });

  it('appears when a refresh moves the position abroad', async () => {
    const app = await launchAndSearch();
    await app.changeDevice(IN_MUNICH);
    await press('Refresh');
    expect(screen.getByRole('heading', { name: 'You are outside Italy' })).toBeOnTheScreen();
  });

  it('carries its label to the facility detail', async () => {
    await launchAndSearch(IN_MUNICH);
    await press('Show the Italian list anyway', /^2, /);
    expect(screen.getByRole('heading', { name: 'Ospedale di Brunico' })).toBeOnTheScreen();
    expect(screen.getByText('Not relevant abroad.')).toBeOnTheScreen();
  });

  it.each([
    ['San Marino', SAMPLE_POSITIONS['San Marino']],
    ['Vatican City', SAMPLE_POSITIONS.Vatican],
  ])('names %s and says that Italian ERs are close by', async (stateName, position) => {
    await launchAndSearch({ position });
    expect(screen.getByRole('heading', { name: `You are in ${stateName}` })).toBeOnTheScreen();
    expect(screen.getByText(/Italian emergency rooms are close by/)).toBeOnTheScreen();
  });
});

describe('uncertain position abroad', () => {
  it('says "may be" before the list and its low-accuracy note', async () => {
    await launchAndSearch({ ...IN_MUNICH, accuracyM: 5000 });
    expect(screen.getByRole('heading', { name: 'You may be outside Italy' })).toBeOnTheScreen();

    await press('Show the Italian list anyway');
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.getByText('Low accuracy.')).toBeOnTheScreen();
  });

  it('says "may be" for an old fix', async () => {
    const lastFix = createFix(60 * MINUTE_MS, { ...SAMPLE_POSITIONS.Munich, coverage: 'outside' });
    await launchAndSearch({ stored: { lastFix }, faults: { getCurrentPosition: 'reject' } });
    expect(screen.getByRole('heading', { name: 'You may be outside Italy' })).toBeOnTheScreen();
  });
});
