import { screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import {
  createFix,
  launchAndSearch,
  MINUTE_MS,
  POSITION_TIMEOUT_MS,
} from '../support/location-helpers';
import { advanceTime, getButton, getResultLabels, press } from '../support/render-app';

const IN_COMO = { access: 'precise', position: SAMPLE_POSITIONS.Como };
const HANGING_SENSOR = { ...IN_COMO, faults: { getCurrentPosition: 'hang' } };

describe('freshness', () => {
  it('uses the app’s fix at once when it is under 2 minutes old', async () => {
    const app = await launchAndSearch({ ...IN_COMO, stored: { lastFix: createFix(119_000) } });
    expect(getResultLabels()[0]).toContain('Milano');
    expect(app.getDevice().positionRequestCount).toBe(0);
  });

  it('uses the system’s position at once when it is under 2 minutes old', async () => {
    const app = await launchAndSearch({ ...IN_COMO, cachedPositionAgeS: 119 });
    expect(getResultLabels()[0]).toContain('Como');
    expect(app.getDevice().positionRequestCount).toBe(0);
  });

  it('measures again when the fix is 2 minutes old', async () => {
    await launchAndSearch({ ...IN_COMO, stored: { lastFix: createFix(2 * MINUTE_MS) } });
    expect(getResultLabels()[0]).toContain('Como');
  });

  it('measures again on Refresh, even with a fresh fix', async () => {
    const app = await launchAndSearch();
    await advanceTime(MINUTE_MS);
    await app.changeDevice(IN_COMO);
    await press('Refresh');
    expect(getResultLabels()[0]).toContain('Como');
    expect(screen.getByText('Position: 14:33 · ±12 m')).toBeOnTheScreen();
  });

  it('labels a fix that becomes stale while the list is open', async () => {
    await launchAndSearch();
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('Last known position, 2 minutes ago.')).toBeOnTheScreen();
  });

  it('labels an old position that the system returns as the current one', async () => {
    await launchAndSearch({ positionAgeS: 600 });
    expect(screen.getByText('Last known position, 10 minutes ago.')).toBeOnTheScreen();
  });

  it('keeps the fix for the next launch', async () => {
    const app = await launchAndSearch();
    await app.restart();
    expect(getButton(/45\.46420, 9\.19000/)).toBeOnTheScreen();
  });
});

describe('a request that does not answer', () => {
  it('waits 15 s, then says what to try', async () => {
    await launchAndSearch(HANGING_SENSOR);
    await advanceTime(POSITION_TIMEOUT_MS - 1);
    expect(screen.getByText('Finding your position')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText(/Go outdoors/)).toBeOnTheScreen();
    expect(getButton(/^Search by town/)).toBeOnTheScreen();
  });

  it('offers an older fix during the wait', async () => {
    await launchAndSearch({ ...HANGING_SENSOR, stored: { lastFix: createFix(14 * MINUTE_MS) } });
    expect(getResultLabels()).toEqual([]);

    await press('Use last known position');
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.getByText('Last known position, 14 minutes ago.')).toBeOnTheScreen();
  });

  it('replaces the accepted older fix when the position arrives', async () => {
    const stored = { lastFix: createFix(14 * MINUTE_MS) };
    const app = await launchAndSearch({ ...HANGING_SENSOR, stored });
    await press(/^Use last known position/);
    await app.changeDevice({ faults: {} });
    expect(getResultLabels()[0]).toContain('Como');
    expect(screen.queryByText(/Last known position/)).toBeNull();
  });

  it('falls back to yesterday’s fix, with its age and date', async () => {
    const stored = { lastFix: createFix(24 * 60 * MINUTE_MS) };
    await launchAndSearch({ ...HANGING_SENSOR, stored });
    await advanceTime(POSITION_TIMEOUT_MS);
    expect(screen.getByText('Last known position, 1 day ago.')).toBeOnTheScreen();
    expect(screen.getByText(/9 Jan 2027, 14:32/)).toBeOnTheScreen();
  });

  it('falls back to the system’s position when that is newer than the app’s', async () => {
    const stored = { lastFix: createFix(60 * MINUTE_MS) };
    await launchAndSearch({ ...HANGING_SENSOR, stored, cachedPositionAgeS: 300 });
    await advanceTime(POSITION_TIMEOUT_MS);
    expect(getResultLabels()[0]).toContain('Como');
  });

  it('shows a position that arrives after the timeout as a success', async () => {
    const app = await launchAndSearch(HANGING_SENSOR);
    await advanceTime(POSITION_TIMEOUT_MS);
    await app.changeDevice({ faults: {} });
    expect(getResultLabels()[0]).toContain('Como');
    expect(screen.queryByText(/could not be updated/)).toBeNull();
  });
});

describe('a request that fails', () => {
  it('succeeds on Try again', async () => {
    const app = await launchAndSearch({ faults: { getCurrentPosition: 'reject' } });
    await app.changeDevice({ faults: {} });
    await press('Try again');
    expect(getResultLabels()).toHaveLength(5);
  });

  it('keeps the list, and says so, after a failed Refresh', async () => {
    const app = await launchAndSearch();
    await app.changeDevice({ faults: { getCurrentPosition: 'reject' } });
    await press('Refresh');
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.getByText(/could not be updated/)).toBeOnTheScreen();
  });
});

describe('clock skew', () => {
  it('treats a measurement dated ahead of the device clock as taken now', async () => {
    await launchAndSearch({ positionAgeS: -600 });
    expect(screen.getByText('Position: 14:32 · ±12 m')).toBeOnTheScreen();
  });

  it('replaces a stored fix that is dated in the future', async () => {
    await launchAndSearch({ ...IN_COMO, stored: { lastFix: createFix(-60 * MINUTE_MS) } });
    expect(getResultLabels()[0]).toContain('Como');
  });

  it('gives no age for a fallback fix that is dated in the future', async () => {
    await launchAndSearch({
      faults: { getCurrentPosition: 'reject' },
      stored: { lastFix: createFix(-60 * MINUTE_MS) },
    });
    expect(screen.getByText('Last known position, time uncertain.')).toBeOnTheScreen();
  });
});

describe('accuracy', () => {
  it.each([
    ['accuracy is worse than 2 km', { accuracyM: 2001 }, /Go outdoors/],
    ['accuracy is missing', { accuracyM: null }, /Go outdoors/],
    ['the permission is approximate', { accuracyM: 2000, access: 'approximate' }, /Allow precise/],
  ])('lists facilities with the low-accuracy note when %s', async (_cause, setup, advice) => {
    await launchAndSearch(setup);
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.getByText(advice)).toHaveTextContent(/^Low accuracy/);
  });

  it('has no note at exactly 2 km with a precise permission', async () => {
    await launchAndSearch({ accuracyM: 2000 });
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.queryByText('Low accuracy.')).toBeNull();
  });
});
