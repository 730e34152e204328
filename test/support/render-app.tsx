import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app';
import { TERMS_VERSION } from '@/constants/terms';
import { STORED_VALUES } from '@/stores/stored-values';

import { createStandInServices } from '../../dev/stand-ins/create-stand-in-services';
import { createSimulatedDevice } from '../../dev/stand-ins/device-state';
import { createStorageContents } from '../../dev/stand-ins/storage-stand-in';

// 14:32 in the time zone that jest.config.js sets.
const START_TIME = new Date('2027-01-10T13:32:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.spyOn(console, 'error');
});

// React logs every error that the boundary catches, so no test passes on the crash screen by accident.
afterEach(() => {
  const errors = console.error.mock.calls;
  console.error.mockRestore();
  expect(errors).toEqual([]);
});

/** Moves the fake clock, and lets the promises and renders that follow finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on a simulated phone, with the terms accepted.
 * `stored` holds values that the app saved earlier; the rest is a `DeviceSetup`.
 */
export async function launchApp({ stored = {}, ...setup } = {}) {
  const storage = createStorageContents({ termsAcceptedVersion: TERMS_VERSION, ...stored });
  const device = createSimulatedDevice({ ...storage, ...setup });
  const services = createStandInServices(device);

  async function renderApp() {
    render(<App services={services} />);
    await advanceTime();
  }
  await renderApp();

  return {
    services,
    getDevice: device.getState,
    readStoredValue(name) {
      const { storage: storageName, key } = STORED_VALUES[name];
      const text = device.getState()[storageName][key];
      return text === undefined ? null : JSON.parse(text).value;
    },
    async changeDevice(change) {
      act(() => device.setState(change));
      await advanceTime();
    },
    async restart() {
      screen.unmount();
      await renderApp();
    },
  };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Presses each button in turn. */
export async function press(...names) {
  for (const name of names) await pressElement(getButton(name));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** The spoken labels of the ranked results, in order. */
export function getResultLabels() {
  return screen
    .queryAllByRole('button')
    .map(({ props }) => props.accessibilityLabel ?? '')
    .filter((label) => /^\d[ ,]/.test(label));
}
