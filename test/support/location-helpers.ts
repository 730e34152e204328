import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import { advanceTime, launchApp, press, typeText } from './render-app';

export const MINUTE_MS = 60_000;
export const POSITION_TIMEOUT_MS = 15_000;
export const PROMPT_TIMEOUT_MS = 30_000;

/** A stored fix in Milan that is `ageMs` old on the fake clock. */
export function createFix(ageMs, overrides = {}) {
  return {
    ...SAMPLE_POSITIONS.Milan,
    accuracyM: 12,
    takenAt: new Date(Date.now() - ageMs).toISOString(),
    coverage: 'inside',
    isApproximate: false,
    ...overrides,
  };
}

/** Launches the app with `setup` and presses Find nearest ER. */
export async function launchAndSearch(setup = {}) {
  const app = await launchApp(setup);
  await press('Find nearest ER');
  return app;
}

/** Sends the app to the background, applies `change` to the device, and returns to the app. */
export async function changeDeviceInBackground(app, change = {}) {
  await app.changeDevice({ isForeground: false });
  await app.changeDevice(change);
  await app.changeDevice({ isForeground: true });
}

/** Android Back, or on iOS the VoiceOver escape gesture on the topmost sheet. */
export async function pressSystemBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  await advanceTime();
}

function emitLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/** Opens the town and hospital search and types `query`. */
export async function searchByName(query) {
  await press(/^Search by town or hospital/);
  // Legend List renders no rows before its own layout, and ignores presses before theirs.
  emitLayout(screen.getByRole('heading', { name: 'Where do you need an ER?' }), 700);
  await typeText('Town or hospital', query);
  for (const element of screen.getAllByRole(/button|heading/)) emitLayout(element, 72);
  await advanceTime();
}

export function getOpenedUrls(app) {
  return app
    .getDevice()
    .handoffs.filter(({ type }) => type === 'url')
    .map(({ url }) => url);
}
