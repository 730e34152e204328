import { screen } from '@testing-library/react-native';

import { getButton, getResultLabels, launchApp, press } from '../support/render-app';

describe('languages', () => {
  it.each([
    ['it', 'Accetta', 'CHIAMA IL 112'],
    ['de', 'Zustimmen', '112 ANRUFEN'],
    ['fr', 'Accept', 'CALL 112'],
  ])('a phone set to "%s" shows %s and %s', async (languageCode, acceptLabel, callLabel) => {
    await launchApp({ languageCode, settingsStorage: {} });
    expect(getButton(acceptLabel)).toBeOnTheScreen();
    expect(getButton(callLabel)).toBeOnTheScreen();
  });

  it('writes distances with a decimal comma in German', async () => {
    await launchApp({ languageCode: 'de' });
    await press('Notaufnahme finden');
    expect(getResultLabels()[0]).toMatch(/0,6\skm Luftlinie/);
  });

  it('writes coordinates with a decimal point in German', async () => {
    await launchApp({ languageCode: 'de' });
    await press('Notaufnahme finden', /^1 · /);
    expect(screen.getByText('45.45990, 9.19560')).toBeOnTheScreen();
  });
});
