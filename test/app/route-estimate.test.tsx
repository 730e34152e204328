import { SAMPLE_POSITIONS } from '../../dev/samples';
import { changeDeviceInBackground, launchAndSearch } from '../support/location-helpers';
import { advanceTime, getResultLabels, launchApp, press } from '../support/render-app';

const ESTIMATE_PATTERN = /By road 1\.4\skm · 5\smin/;

function searchWithEstimate({ stored = {}, ...setup } = {}) {
  return launchAndSearch({ ...setup, stored: { routeEstimateEnabled: true, ...stored } });
}

describe('route request', () => {
  it('sends only the two coordinate pairs, once', async () => {
    const app = await searchWithEstimate();
    expect(app.getDevice().routeRequests).toEqual([
      { from: SAMPLE_POSITIONS.Milan, to: { lat: 45.4599, lon: 9.1956 } },
    ]);
  });

  it.each([
    ['offline', { isOnline: false }],
    ['with unknown coverage', { accuracyM: 5000 }],
    ['without a routing service', { hasRoutingService: false }],
  ])('is not sent %s', async (_condition, setup) => {
    const app = await searchWithEstimate(setup);
    expect(getResultLabels()).toHaveLength(5);
    expect(app.getDevice().routeRequests).toEqual([]);
  });

  it('is not sent from San Marino', async () => {
    const app = await searchWithEstimate({ position: SAMPLE_POSITIONS['San Marino'] });
    await press('Show the Italian list anyway');
    expect(app.getDevice().routeRequests).toEqual([]);
  });

  it('is not sent for the tracked facility on Home', async () => {
    const stored = { routeEstimateEnabled: true, trackingEnabled: true };
    const app = await launchApp({ access: 'precise', stored });
    expect(app.getDevice()).toMatchObject({ activeWatchCount: 1, routeRequests: [] });
  });

  it('is not sent on reconnect', async () => {
    const app = await searchWithEstimate({ isOnline: false });
    await app.changeDevice({ isOnline: true });
    await advanceTime(60_000);
    expect(app.getDevice().routeRequests).toEqual([]);
  });

  it('is not repeated on return to the list or to the app', async () => {
    const app = await searchWithEstimate();
    await press(/^2, /, 'Back');
    await changeDeviceInBackground(app);
    expect(app.getDevice().routeRequests).toHaveLength(1);
  });

  it('is not repeated on return to the app with location switched off', async () => {
    const app = await searchWithEstimate();
    await changeDeviceInBackground(app, { access: 'switchedOff' });
    expect(app.getDevice().routeRequests).toHaveLength(1);
  });

  it('is not repeated on a tracking update', async () => {
    const app = await searchWithEstimate({ access: 'precise', stored: { trackingEnabled: true } });
    await app.changeDevice({ position: SAMPLE_POSITIONS.Como });
    await advanceTime(30_000);
    expect(app.getDevice().routeRequests).toHaveLength(1);
  });

  it('is not retried after a failure', async () => {
    const app = await searchWithEstimate({ faults: { estimateRoute: 'reject' } });
    await advanceTime(60_000);
    expect(app.getDevice().routeRequests).toHaveLength(1);
  });

  it('is sent again, from the new position, on Refresh', async () => {
    const app = await searchWithEstimate();
    await app.changeDevice({ position: SAMPLE_POSITIONS.Como });
    await press('Refresh');
    expect(app.getDevice().routeRequests.map(({ from }) => from)).toEqual([
      SAMPLE_POSITIONS.Milan,
      SAMPLE_POSITIONS.Como,
    ]);
  });
});

describe('route estimate', () => {
  it('shows the road distance and time on the top result', async () => {
    await searchWithEstimate();
    expect(getResultLabels()[0]).toMatch(ESTIMATE_PATTERN);
  });

  it('belongs to rank 1 only, in Trastevere, where the primary facility is rank 2', async () => {
    const app = await searchWithEstimate({ position: SAMPLE_POSITIONS.Rome });
    expect(getResultLabels().filter((label) => ESTIMATE_PATTERN.test(label))).toEqual([
      expect.stringMatching(/^1, Ospedale Pediatrico Bambino Gesù/),
    ]);
    expect(app.getDevice().routeRequests[0].to).toEqual({ lat: 41.89673, lon: 12.46088 });
  });

  it('lets the list appear at once and becomes unavailable after 8 s', async () => {
    await searchWithEstimate({ faults: { estimateRoute: 'hang' } });
    await advanceTime(7_999);
    expect(getResultLabels()[0]).toContain('Estimating the road');

    await advanceTime(2);
    expect(getResultLabels()[0]).toContain('estimate unavailable');
  });

  it('never lands on another facility when it arrives late', async () => {
    const app = await searchWithEstimate({
      access: 'precise',
      stored: { trackingEnabled: true },
      faults: { estimateRoute: 'hang' },
    });
    await app.changeDevice({ position: SAMPLE_POSITIONS.Como });
    await app.changeDevice({ faults: {} });
    expect(getResultLabels()[0]).toMatch(/Ospedale Valduce.*estimate unavailable/);
  });

  it('is not reused by the next search', async () => {
    const app = await searchWithEstimate();
    await app.changeDevice({ isOnline: false });
    await press('Back', 'Find nearest ER');
    expect(getResultLabels()[0]).toContain('estimate unavailable');
  });

  it.each([
    ['estimateRoute', 'garbage'],
    ['isOnline', 'reject'],
    ['isOnline', 'hang'],
    ['isOnline', 'garbage'],
  ])('is unavailable when %s fails: %s', async (operation, fault) => {
    await searchWithEstimate({ faults: { [operation]: fault } });
    await advanceTime(8_000);
    expect(getResultLabels()[0]).toContain('estimate unavailable');
  });
});
