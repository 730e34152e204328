import type { SimulatedDevice } from './device-state';

export const OPERATIONS = [
  'getAccess',
  'requestAccess',
  'getLastKnownPosition',
  'getCurrentPosition',
  'watchPosition',
  'isSmsAvailable',
  'openComposer',
  'pickContact',
  'readSecureStorage',
  'writeSecureStorage',
  'removeSecureStorage',
  'readSettingsStorage',
  'writeSettingsStorage',
  'removeSettingsStorage',
  'openUrl',
  'openSettings',
  'shareText',
  'copyText',
  'isOnline',
  'estimateRoute',
  'playHaptic',
  'screenReader',
  'getLocale',
  'getFontScale',
  'getForeground',
  'createUuid',
] as const;
export type Operation = (typeof OPERATIONS)[number];

/**
 * `reject`, `hang` and `garbage` skip the operation. `hang` resumes it when the fault is lifted,
 * which simulates a late answer.
 */
export const FAULTS = ['reject', 'hang', 'garbage'] as const;
export type Fault = (typeof FAULTS)[number];

export const GARBAGE = { status: 'garbage', lat: 'north', lon: NaN };

/** For synchronous operations, which cannot hang. */
export function runWithFault<Result>(
  device: SimulatedDevice,
  operation: Operation,
  run: () => Result,
): Result {
  const fault = device.getState().faults[operation];
  if (fault === 'reject') throw new Error(`Simulated failure of ${operation}`);
  return fault === 'garbage' ? (GARBAGE as Result) : run();
}

function waitUntilHangEnds(device: SimulatedDevice, operation: Operation): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = device.subscribe(({ faults }) => {
      if (faults[operation] === 'hang') return;
      unsubscribe();
      resolve();
    });
  });
}

export async function runAsyncWithFault<Result>(
  device: SimulatedDevice,
  operation: Operation,
  run: () => Result,
): Promise<Result> {
  if (device.getState().faults[operation] === 'hang') await waitUntilHangEnds(device, operation);
  return runWithFault(device, operation, run);
}
