import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../dev/samples';
import { searchByName } from '../support/location-helpers';
import { getButton, getResultLabels, launchApp, press, pressElement } from '../support/render-app';

async function launchAndType(query, setup = {}) {
  const app = await launchApp({ access: 'blocked', isOnline: false, ...setup });
  await searchByName(query);
  return app;
}

/** Takes the first match: a town's name also appears in the hospital rows below it. */
function selectRow(name) {
  return pressElement(screen.getAllByRole('button', { name })[0]);
}

describe('search field', () => {
  it('tells towns of the same name apart by province', async () => {
    await launchAndType('castro');
    expect(getButton('Castro (LE)')).toBeOnTheScreen();
    expect(getButton('Castro (BG)')).toBeOnTheScreen();
  });

  it('labels a restricted hospital', async () => {
    await launchAndType('gaetano pini');
    expect(getButton(/Gaetano Pini/)).toHaveTextContent(/Bones and joints only/);
  });

  it('says what to try when nothing matches', async () => {
    await launchAndType('zzzzzz');
    expect(screen.getByText(/Check the spelling/)).toBeOnTheScreen();
  });

  it('returns to the empty state when cleared', async () => {
    await launchAndType('como');
    await press('Clear search');
    expect(screen.getByText('Where do you need an ER?')).toBeOnTheScreen();
    expect(screen.queryByText('Como (CO)')).toBeNull();
  });
});

describe('a town', () => {
  it('opens five results, titled as distances from its centre, without permission', async () => {
    await launchAndType('Florence');
    await selectRow('Firenze (FI)');
    expect(screen.getByText('Distances from the centre of Firenze (FI),')).toBeOnTheScreen();
    expect(getResultLabels()).toHaveLength(5);
    expect(getButton(/^GO/)).toHaveAccessibleName('GO to Ospedale Santa Maria Nuova');
  });

  it('gets the border warning', async () => {
    await launchAndType('como');
    await selectRow('Como (CO)');
    expect(screen.getByText('Close to the border.')).toBeOnTheScreen();
  });

  it('is named as the origin of the distance on the facility detail', async () => {
    await launchAndType('como');
    await selectRow('Como (CO)');
    await press(/^2, /);
    expect(screen.getByText('in a straight line from the centre of Como')).toBeOnTheScreen();
  });

  it('triggers no route request', async () => {
    const app = await launchAndType('como', {
      access: 'precise',
      isOnline: true,
      stored: { routeEstimateEnabled: true },
    });
    await selectRow('Como (CO)');
    expect(getResultLabels()).toHaveLength(5);
    expect(app.getDevice().routeRequests).toEqual([]);
  });

  it('is neither stored as a fix nor put in the SOS message', async () => {
    const app = await launchAndType('como', { stored: { contacts: SAMPLE_CONTACTS } });
    await selectRow('Como (CO)');
    await press('Back', 'Back', 'Ask my contacts for help');
    expect(screen.getByText(/position unavailable/)).toBeOnTheScreen();
    expect(app.readStoredValue('lastFix')).toBeNull();
  });
});

describe('a hospital', () => {
  it('opens its detail, with GO and no distance', async () => {
    await launchAndType('niguarda');
    await selectRow(/^Ospedale Niguarda/);
    expect(getButton('GO to Ospedale Niguarda')).toBeOnTheScreen();
    expect(screen.queryByText(/straight line/)).toBeNull();
  });
});
