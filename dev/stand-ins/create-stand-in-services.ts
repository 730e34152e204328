import type { RouteProvider, Services, SystemValue } from '@/services/types';

import { version } from '../../package.json';
import { SAMPLE_PICK_RESULTS, SAMPLE_ROUTE } from '../samples';
import type { DeviceState, Handoff, SimulatedDevice } from './device-state';
import { runAsyncWithFault, runWithFault, type Operation } from './faults';
import { createLocationStandIn } from './location-stand-in';
import { createStorageStandIn } from './storage-stand-in';

/** The services that the dev entry and the tests hand to `App`. They obey and update `device`. */
export function createStandInServices(device: SimulatedDevice): Services {
  function recordHandoff(handoff: Handoff): void {
    device.setState(({ handoffs }) => ({ handoffs: [...handoffs, handoff] }));
  }

  function runHandoff(operation: Operation, handoff: Handoff): Promise<void> {
    return runAsyncWithFault(device, operation, () => recordHandoff(handoff));
  }

  function createSystemValue<Name extends keyof DeviceState>(
    name: Name,
    operation: Operation,
  ): SystemValue<DeviceState[Name]> {
    return {
      getValue: () => runWithFault(device, operation, () => device.getState()[name]),
      subscribe: (listener) =>
        device.subscribe((state, previousState) => {
          if (state[name] !== previousState[name]) listener();
        }),
    };
  }

  const isForeground = createSystemValue('isForeground', 'getForeground');

  const routeProvider: RouteProvider = {
    estimate: (from, to) => {
      device.setState(({ routeRequests }) => ({ routeRequests: [...routeRequests, { from, to }] }));
      return runAsyncWithFault(device, 'estimateRoute', () => SAMPLE_ROUTE);
    },
  };

  return {
    location: createLocationStandIn(device),
    secureStorage: createStorageStandIn(device, 'secureStorage'),
    settingsStorage: createStorageStandIn(device, 'settingsStorage'),
    routeProvider: device.getState().hasRoutingService ? routeProvider : null,
    sms: {
      isAvailable: () =>
        runAsyncWithFault(
          device,
          'isSmsAvailable',
          () => device.getState().smsOutcome !== 'unavailable',
        ),
      openComposer: (recipients, body) => {
        recordHandoff({ type: 'sms', recipients, body });
        return runAsyncWithFault(device, 'openComposer', () => {
          const { smsOutcome } = device.getState();
          if (smsOutcome === 'unavailable') throw new Error('The device has no SMS service');
          return smsOutcome;
        });
      },
    },
    contactPicker: {
      pickContact: () =>
        runAsyncWithFault(
          device,
          'pickContact',
          () => SAMPLE_PICK_RESULTS[device.getState().pickerOutcome],
        ),
    },
    linking: {
      openUrl: (url) => runHandoff('openUrl', { type: 'url', url }),
      openAppSettings: () => runHandoff('openSettings', { type: 'settings', page: 'app' }),
      openLocationSettings: () =>
        runHandoff('openSettings', { type: 'settings', page: 'location' }),
    },
    share: { shareText: (text) => runHandoff('shareText', { type: 'share', text }) },
    clipboard: { copyText: (text) => runHandoff('copyText', { type: 'clipboard', text }) },
    network: {
      isOnline: () => runAsyncWithFault(device, 'isOnline', () => device.getState().isOnline),
    },
    haptics: {
      playConfirmation: () =>
        runAsyncWithFault(device, 'playHaptic', () =>
          device.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
        ),
    },
    screenReader: {
      announce: (text) =>
        runWithFault(device, 'screenReader', () =>
          device.setState(({ announcements }) => ({ announcements: [...announcements, text] })),
        ),
      moveFocus: () => runWithFault(device, 'screenReader', () => undefined),
    },
    isForeground: {
      ...isForeground,
      subscribe: (listener) => {
        if (device.getState().shouldCrash) throw new Error('shouldCrash is set');
        return isForeground.subscribe(listener);
      },
    },
    fontScale: createSystemValue('fontScale', 'getFontScale'),
    getLocale: () =>
      runWithFault(device, 'getLocale', () => {
        const { languageCode, regionCode } = device.getState();
        return { languageCodes: [languageCode], regionCode };
      }),
    createUuid: () => runWithFault(device, 'createUuid', () => Math.random().toString(16).slice(2)),
    appVersion: version,
  };
}
