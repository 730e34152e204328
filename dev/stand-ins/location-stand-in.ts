import type { DevicePosition, LocationService } from '@/services/types';
import { isAccessGranted } from '@/stores/location-access-store';

import type { SimulatedDevice } from './device-state';
import { GARBAGE, runAsyncWithFault } from './faults';

const WATCH_INTERVAL_MS = 10_000;

export function createLocationStandIn(device: SimulatedDevice): LocationService {
  function measurePosition(ageS: number): DevicePosition {
    const { position, accuracyM, access } = device.getState();
    if (!isAccessGranted(access)) throw new Error(`No position while access is "${access}"`);
    return { ...position, accuracyM, timestampMs: Date.now() - ageS * 1000 };
  }

  function changeWatchCount(difference: number): void {
    device.setState((state) => ({ activeWatchCount: state.activeWatchCount + difference }));
  }

  return {
    getAccess: () => runAsyncWithFault(device, 'getAccess', () => device.getState().access),

    requestAccess: () =>
      runAsyncWithFault(device, 'requestAccess', () => {
        const { access, promptAnswer, promptCount } = device.getState();
        if (access === 'undetermined' || access === 'denied') {
          device.setState({ access: promptAnswer, promptCount: promptCount + 1 });
        }
        return device.getState().access;
      }),

    getLastKnownPosition: () =>
      runAsyncWithFault(device, 'getLastKnownPosition', () => {
        const { cachedPositionAgeS } = device.getState();
        return cachedPositionAgeS === null ? null : measurePosition(cachedPositionAgeS);
      }),

    getCurrentPosition: () => {
      device.setState((state) => ({ positionRequestCount: state.positionRequestCount + 1 }));
      return runAsyncWithFault(device, 'getCurrentPosition', () =>
        measurePosition(device.getState().positionAgeS),
      );
    },

    watchPosition: (listener) => {
      function emitPosition(): void {
        const { faults, access, positionAgeS } = device.getState();
        if (faults.watchPosition === 'garbage') listener(GARBAGE as unknown as DevicePosition);
        if (!faults.watchPosition && isAccessGranted(access))
          listener(measurePosition(positionAgeS));
      }

      changeWatchCount(1);
      emitPosition();
      const timer = setInterval(emitPosition, WATCH_INTERVAL_MS);
      const unsubscribe = device.subscribe((state, previousState) => {
        if (state.position !== previousState.position) emitPosition();
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
        changeWatchCount(-1);
      };
    },
  };
}
