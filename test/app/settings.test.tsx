import { screen } from '@testing-library/react-native';

import { FAULTS } from '../../dev/stand-ins/faults';
import { version } from '../../package.json';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';
import {
  expectEmergencyCallToOpenDialer,
  pressRole,
  STORAGE_TIMEOUT_MS,
} from '../support/sos-actions';

const TRACKING = /^Location tracking/;
const ROUTE_ESTIMATE = /^Route estimate/;

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

async function launchSettings(setup = {}) {
  const app = await launchApp(setup);
  await press('Settings');
  return app;
}

describe('Settings', () => {
  it.each([TRACKING, ROUTE_ESTIMATE])('keeps %s off until it is switched on', async (name) => {
    const app = await launchSettings();
    expect(getSwitch(name)).not.toBeChecked();

    await pressRole('switch', name);
    await app.restart();
    await press('Settings');
    expect(getSwitch(name)).toBeChecked();
  });

  it('says what each toggle shares', async () => {
    await launchSettings();
    expect(getSwitch(TRACKING)).toHaveAccessibleName(/Shares nothing/);
    expect(getSwitch(ROUTE_ESTIMATE)).toHaveAccessibleName(/Sends your position/);
  });

  it('disables the route estimate in a build without a routing service', async () => {
    await launchSettings({ hasRoutingService: false });
    expect(getSwitch(/This build has no routing service/)).toBeDisabled();
  });

  it('keeps a chosen language after a restart', async () => {
    const app = await launchSettings();
    await press(/^Language/);
    await pressRole('radio', 'Italiano');
    await app.restart();
    expect(getButton('Impostazioni')).toBeOnTheScreen();
  });

  it('keeps a chosen appearance after a restart', async () => {
    const app = await launchSettings();
    await press(/^Appearance/);
    await pressRole('radio', 'Dark');
    await app.restart();
    await press('Settings');
    expect(getButton('Appearance')).toHaveTextContent(/Dark/);
  });

  it('shows the terms, catalog and app versions', async () => {
    await launchSettings();
    expect(getButton(/^Terms/)).toHaveTextContent(/\d+\.\d+/);
    expect(getButton(/^Catalog/)).toHaveTextContent(/\d{4}\./);
    expect(screen.getByText(`Version ${version}`, { exact: false })).toBeOnTheScreen();
  });

  it('opens the terms', async () => {
    await launchSettings();
    await press(/^Terms/);
    expect(screen.getByText(/delivery is not guaranteed/)).toBeOnTheScreen();
  });

  it('opens the count, limits and credits of the catalog', async () => {
    await launchSettings();
    await press(/^Catalog/);
    expect(screen.getByText(/^\d{3} emergency rooms$/)).toBeOnTheScreen();
    expect(screen.getByText('Not an official list')).toBeOnTheScreen();
    expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  });
});

describe.each(FAULTS)('settings storage with the fault "%s"', (fault) => {
  it('applies an unsaved setting and says that it was not saved', async () => {
    await launchSettings({ faults: { writeSettingsStorage: fault } });
    await pressRole('switch', ROUTE_ESTIMATE);
    await advanceTime(STORAGE_TIMEOUT_MS);
    expect(getSwitch(ROUTE_ESTIMATE)).toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('opens the dialer at launch without waiting for the read', async () => {
    const app = await launchApp({ faults: { readSettingsStorage: fault } });
    await expectEmergencyCallToOpenDialer(app);
  });
});
