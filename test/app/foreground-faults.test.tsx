import { getButton, launchApp } from '../support/render-app';

describe('a failing foreground state', () => {
  it.each(['reject', 'garbage'])('leaves Home usable: %s', async (fault) => {
    await launchApp({ faults: { getForeground: fault } });
    expect(getButton('Find nearest ER')).toBeEnabled();
  });
});
