import { screen } from '@testing-library/react-native';

import { TERMS_VERSION } from '@/constants/terms';

import { getButton, launchApp, press } from '../support/render-app';

describe('terms', () => {
  it('offers only Accept and CALL 112 at first launch', async () => {
    await launchApp({ settingsStorage: {} });
    expect(screen.getAllByRole('button')).toEqual([getButton('Accept'), getButton('CALL 112')]);
  });

  it('shows the version and both notices', async () => {
    await launchApp({ settingsStorage: {} });
    expect(screen.getByText(`Version ${TERMS_VERSION}`)).toBeOnTheScreen();
    expect(screen.getByText('Italy only')).toBeOnTheScreen();
    expect(screen.getByText('Not an emergency service')).toBeOnTheScreen();
  });

  it('opens Home on Accept', async () => {
    await launchApp({ settingsStorage: {} });
    await press('Accept');
    expect(getButton('Find nearest ER')).toBeEnabled();
  });

  it('keeps the acceptance after a restart', async () => {
    const app = await launchApp({ settingsStorage: {} });
    await press('Accept');
    await app.restart();
    expect(getButton('Find nearest ER')).toBeEnabled();
  });

  it('asks again, with the reason, when the version has changed', async () => {
    await launchApp({ stored: { termsAcceptedVersion: '0.1' } });
    expect(screen.getByText(/The terms have changed/)).toBeOnTheScreen();
    expect(getButton('Accept')).toBeOnTheScreen();
  });

  it('does not track the position until the current version is accepted', async () => {
    const app = await launchApp({
      access: 'precise',
      stored: { termsAcceptedVersion: '0.1', trackingEnabled: true },
    });
    expect(app.getDevice().activeWatchCount).toBe(0);
  });
});
