import { AppState, Dimensions } from 'react-native';

import { fontScale, isForeground } from '@/services/device/system-values';

describe('isForeground', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('maps the app state %s to %s', (appState, expectedValue) => {
    AppState.currentState = appState;

    expect(isForeground.getValue()).toBe(expectedValue);
  });

  it('subscribes to app state changes', () => {
    const listener = jest.fn();

    isForeground.subscribe(listener);

    expect(AppState.addEventListener).toHaveBeenLastCalledWith('change', listener);
  });

  it('removes its subscription', () => {
    const remove = jest.fn();
    jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
    const unsubscribe = isForeground.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('fontScale', () => {
  function setFontScale(scale: number): void {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: scale } });
  }

  it('returns the current scale', () => {
    setFontScale(1.3);

    expect(fontScale.getValue()).toBe(1.3);
  });

  it('notifies a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = fontScale.subscribe(listener);

    setFontScale(1.5);
    unsubscribe();
    setFontScale(2);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
