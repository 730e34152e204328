import { screen } from '@testing-library/react-native';

import * as facilitySearch from '@/lib/facility-search';

import { SAMPLE_POSITIONS } from '../../dev/samples';
import { getOpenedUrls, launchAndSearch } from '../support/location-helpers';
import { getButton, getResultLabels, press, pressElement } from '../support/render-app';

const SUSA_VALLEY = { lat: 45, lon: 7.45 };
const CAPRI = { lat: 40.55, lon: 14.24 };

describe('primary facility', () => {
  it('opens navigation two taps from launch', async () => {
    const app = await launchAndSearch({ access: 'precise' });
    await press('GO to Ospedale Maggiore Policlinico');
    expect(getOpenedUrls(app)).toEqual([expect.stringContaining('45.45990,9.19560')]);
  });

  it('keeps its own rank behind a labelled children’s hospital', async () => {
    await launchAndSearch({ position: SAMPLE_POSITIONS.Rome });
    expect(getResultLabels().slice(0, 2)).toEqual([
      expect.stringMatching(/^1, .*Bambino Gesù.*Children only/),
      expect.stringMatching(/^2 · Nearest general ER, Ospedale Santo Spirito/),
    ]);
    expect(getButton(/^GO/)).toHaveAccessibleName('GO to Ospedale Santo Spirito');
  });

  it('is on the user’s side of the Strait of Messina', async () => {
    await launchAndSearch({ position: SAMPLE_POSITIONS['Villa San Giovanni'] });
    const labels = getResultLabels();
    expect(labels.slice(0, 3)).toEqual(Array(3).fill(expect.stringContaining('Across the water')));
    expect(labels[3]).toMatch(/^4 · Nearest by land, Ospedali Riuniti/);
    expect(getButton(/^GO/)).toHaveAccessibleName(/Ospedali Riuniti/);
  });

  it('is linked from the top of the list when three rows come before it', async () => {
    await launchAndSearch({ position: SAMPLE_POSITIONS['Villa San Giovanni'] });
    await pressElement(getButton(/^Ospedali Riuniti.* · 12\.0/));
    expect(screen.getByRole('heading', { name: /^Ospedali Riuniti/ })).toBeOnTheScreen();
  });

  it('is the labelled first-aid point on Lampedusa', async () => {
    await launchAndSearch({ position: SAMPLE_POSITIONS.Lampedusa });
    expect(getResultLabels()[0]).toMatch(/Poliambulatorio di Lampedusa.*Minor cases/);
    expect(getButton(/^GO/)).toHaveAccessibleName(/Poliambulatorio di Lampedusa/);
  });

  it('leads with CALL 112, not GO, when it lies across the sea', async () => {
    const app = await launchAndSearch({ position: SAMPLE_POSITIONS.Giglio });
    const [cardCallButton, pinnedCallButton] = screen.getAllByRole('button', { name: 'CALL 112' });
    await pressElement(cardCallButton);
    expect(pinnedCallButton).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^GO/ })).toBeNull();
    expect(getOpenedUrls(app)).toEqual(['tel:112']);
  });

  it('gets its own titled section when it ranks beyond the five', async () => {
    // No town in the catalog has such a primary facility.
    const { nearestMatches } = facilitySearch.findNearestFacilities(SAMPLE_POSITIONS.Milan);
    const { primaryMatch } = facilitySearch.findNearestFacilities(SAMPLE_POSITIONS.Como);
    const search = jest
      .spyOn(facilitySearch, 'findNearestFacilities')
      .mockReturnValue({ nearestMatches, primaryMatch });
    await launchAndSearch();
    search.mockRestore();

    expect(getResultLabels()).toHaveLength(5);
    expect(screen.getByRole('heading', { name: 'Beyond the nearest five' })).toBeOnTheScreen();
    expect(getButton(/^GO/)).toHaveAccessibleName('GO to Ospedale Valduce');
  });
});

describe('result list', () => {
  it('reads each row as one sentence, with its restriction', async () => {
    await launchAndSearch();
    expect(getResultLabels()[1]).toBe(
      '2, Istituto Ortopedico Gaetano Pini, Milano (MI), Bones and joints only, 1.0\u00a0km in a straight line',
    );
  });

  it('warns that the road can be longer and that calling comes before driving', async () => {
    await launchAndSearch();
    expect(screen.getByText(/straight lines\. Lakes and mountains/)).toBeOnTheScreen();
    expect(screen.getByText(/Life in danger\? Call, do not drive/)).toBeOnTheScreen();
  });
});

describe('border warning', () => {
  it('appears in Rimini, within 20 km of San Marino', async () => {
    await launchAndSearch({ position: { lat: 44.0594, lon: 12.5683 } });
    expect(screen.getByText('Close to the border.')).toBeOnTheScreen();
  });

  it('does not appear beside the Vatican', async () => {
    await launchAndSearch({ position: SAMPLE_POSITIONS.Rome });
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.queryByText('Close to the border.')).toBeNull();
  });
});

describe('children and pregnancy', () => {
  it('adds the nearest children’s and maternity ERs outside the five', async () => {
    await launchAndSearch({ position: SUSA_VALLEY });
    expect(screen.getByRole('heading', { name: 'Children and pregnancy' })).toBeOnTheScreen();
    expect(getButton(/^Ospedale Infantile Regina Margherita.*Children only/)).toBeOnTheScreen();
    expect(getButton(/^Ospedale Sant'Anna.*Pregnancy and birth only/)).toBeOnTheScreen();
    expect(screen.getByText('General ERs also see children.')).toBeOnTheScreen();
  });

  it.each([
    ['is already among the five', SAMPLE_POSITIONS.Milan],
    ['lies across the sea', CAPRI],
  ])('is left out when the nearest one %s', async (_reason, position) => {
    await launchAndSearch({ position });
    expect(getResultLabels()).toHaveLength(5);
    expect(screen.queryByText('Children and pregnancy')).toBeNull();
  });
});
