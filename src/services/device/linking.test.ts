import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { linkingService } from '@/services/device/linking';

jest.mock('expo-linking', () => ({
  canOpenURL: jest.fn(),
  openURL: jest.fn(),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

const mockedLinking = jest.mocked(Linking);

beforeEach(() => jest.resetAllMocks());

it('opens the dialer even when canOpenURL reports false', async () => {
  mockedLinking.canOpenURL.mockResolvedValue(false);

  await linkingService.openUrl('tel:112');

  expect(mockedLinking.openURL).toHaveBeenCalledWith('tel:112');
});

it('rejects when no app handles the URL', async () => {
  mockedLinking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(linkingService.openUrl('geo:0,0')).rejects.toThrow('No Activity found');
});

it("opens the app's settings page", async () => {
  await linkingService.openAppSettings();

  expect(mockedLinking.openSettings).toHaveBeenCalledTimes(1);
});

describe('openLocationSettings', () => {
  it('opens the system-wide location switch on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockedLinking.sendIntent.mockResolvedValue();

    await linkingService.openLocationSettings();

    expect(mockedLinking.sendIntent.mock.calls).toEqual([
      ['android.settings.LOCATION_SOURCE_SETTINGS'],
    ]);
    expect(mockedLinking.openSettings).not.toHaveBeenCalled();
  });

  it("falls back to the app's settings page when Android rejects the intent", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockedLinking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

    await linkingService.openLocationSettings();

    expect(mockedLinking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings page on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await linkingService.openLocationSettings();

    expect(mockedLinking.openSettings).toHaveBeenCalledTimes(1);
  });
});
