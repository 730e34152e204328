import { screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import { launchAndSearch, MINUTE_MS, searchByName } from '../support/location-helpers';
import { advanceTime, getButton, launchApp, press } from '../support/render-app';

const SPEECH_DELAY_MS = 1_000;

async function waitForAnnouncements(app) {
  await advanceTime(SPEECH_DELAY_MS);
  return app.getDevice().announcements;
}

/** The text of each element that receives focus after the last action. */
async function waitForFocusedTitles(app) {
  const moveFocus = jest.spyOn(app.services.screenReader, 'moveFocus');
  await advanceTime(SPEECH_DELAY_MS);
  return moveFocus.mock.calls.map(([element]) => element.props.children);
}

describe('announcements', () => {
  it.each([
    ['the primary facility', {}, /^Nearest: Ospedale Maggiore Policlinico$/],
    ['the border warning', { position: SAMPLE_POSITIONS.Como }, /^Close to the border/],
    ['the wait for a position', { faults: { getCurrentPosition: 'hang' } }, /^Finding your/],
    ['a failure, with 112 as digits', { faults: { getCurrentPosition: 'reject' } }, /call 1 1 2/],
  ])('include %s', async (_subject, setup, pattern) => {
    const app = await launchAndSearch(setup);
    expect(await waitForAnnouncements(app)).toContainEqual(expect.stringMatching(pattern));
  });

  it('give the number of search matches', async () => {
    const app = await launchApp();
    await searchByName('niguarda');
    expect(await waitForAnnouncements(app)).toEqual(['1 result']);
  });

  it('never come from a screen that another one covers', async () => {
    const app = await launchAndSearch({ accuracyM: 5000 });
    const announcements = await waitForAnnouncements(app);
    expect(announcements.filter((text) => text.startsWith('Low accuracy'))).toHaveLength(1);
  });

  it('are not repeated by tracking updates', async () => {
    const app = await launchAndSearch({ access: 'precise', stored: { trackingEnabled: true } });
    await advanceTime(MINUTE_MS);
    expect(app.getDevice().announcements).toEqual(['Nearest: Ospedale Maggiore Policlinico']);
  });
});

describe('focus', () => {
  it('moves to the title of a new screen', async () => {
    const app = await launchAndSearch();
    expect(await waitForFocusedTitles(app)).toEqual(['Nearest ERs']);
  });

  it('moves to the title of the previous screen on Back', async () => {
    const app = await launchAndSearch();
    await press('Back');
    expect(await waitForFocusedTitles(app)).toEqual(['ProntoVicino']);
  });

  it('ends on the title of a sheet that opens with its screen', async () => {
    const app = await launchAndSearch({ position: SAMPLE_POSITIONS.Munich });
    expect((await waitForFocusedTitles(app)).at(-1)).toBe('You are outside Italy');
  });

  it('cannot reach the screen behind a sheet', async () => {
    await launchAndSearch({ position: SAMPLE_POSITIONS.Munich });
    expect(screen.getAllByRole('button')).toEqual([
      getButton('Show the Italian list anyway'),
      getButton('Call local emergency services'),
    ]);
  });
});

describe('labels', () => {
  it('spell out 112 on the call button', async () => {
    await launchApp();
    expect(getButton('CALL 1 1 2')).toHaveTextContent(/CALL 112/);
  });
});
