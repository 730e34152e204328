import * as fc from 'fast-check';

import { SEEDED_RUNS } from '../../test/support/geo-arbitraries';
import { searchTowns } from './town-search';
import { getTowns } from './towns';

const anyTown = fc.noBias(fc.constantFrom(...getTowns()));

function getLabels(query: string) {
  return searchTowns(query).map(({ name, province }) => `${name} ${province}`);
}

const FIRST_RESULTS: Record<string, [query: string, expected: string][]> = {
  'case and spaces': [
    ['MILANO', 'Milano MI'],
    ['  la   spezia ', 'La Spezia SP'],
    ['san remo', 'Sanremo IM'],
    ['sangimignano', 'San Gimignano SI'],
    ['\u200eroma\u00a0', 'Roma RM'],
  ],
  accents: [
    ['forli', 'Forlì FC'],
    ["forli'", 'Forlì FC'],
    ['Forlí', 'Forlì FC'],
    ['Cefalu\u0300', 'Cefalù PA'],
  ],
  'umlauts and ß': [
    ['Villnöß', 'Funes BZ'],
    ['villnoess', 'Funes BZ'],
    ['villnoss', 'Funes BZ'],
    ['muehlbach', 'Rio di Pusteria BZ'],
  ],
  apostrophes: [
    ['L’Aquila', "L'Aquila AQ"],
    ['laquila', "L'Aquila AQ"],
    ['l aquila', "L'Aquila AQ"],
    ['cortina dampezzo', "Cortina d'Ampezzo BL"],
    ["villa d'ossola", 'Villadossola VB'],
  ],
  hyphens: [
    ['giardini naxos', 'Giardini-Naxos ME'],
    ['reggio-emilia', "Reggio nell'Emilia RE"],
  ],
  saints: [
    ['S. Giovanni Rotondo', 'San Giovanni Rotondo FG'],
    ['s.angelo lodigiano', "Sant'Angelo Lodigiano LO"],
    ['S.Maria Capua Vetere', 'Santa Maria Capua Vetere CE'],
    ['s.ta margherita ligure', 'Santa Margherita Ligure GE'],
    ['sta margherita ligure', 'Santa Margherita Ligure GE'],
    ['sesto s. giovanni', 'Sesto San Giovanni MI'],
    ['s. remo', 'Sanremo IM'],
    ['san stefano di camastra', 'Santo Stefano di Camastra ME'],
    ['St. Ulrich', 'Ortisei BZ'],
    ['sankt ulrich', 'Ortisei BZ'],
    ['st vincent', 'Saint-Vincent AO'],
  ],
  particles: [
    ['reggio emilia', "Reggio nell'Emilia RE"],
    ['reggio calabria', 'Reggio di Calabria RC'],
    ['reggioemilia', "Reggio nell'Emilia RE"],
    ['cassano adda', "Cassano d'Adda MI"],
    ['spezia', 'La Spezia SP'],
    ['santangelo lombardi', "Sant'Angelo dei Lombardi AV"],
    ['s. agata dei goti', "Sant'Agata de' Goti BN"],
  ],
  'province codes': [
    ['castro bg', 'Castro BG'],
    ['Castro (LE)', 'Castro LE'],
    ['castro, bg', 'Castro BG'],
    ['castro (b', 'Castro BG'],
    ['reggio re', "Reggio nell'Emilia RE"],
    ['bozen bz', 'Bolzano BZ'],
  ],
  'second names': [
    ['Bozen', 'Bolzano BZ'],
    ['Bolzano/Bozen', 'Bolzano BZ'],
    ['Meran - Merano', 'Merano BZ'],
    ['steverjan', 'San Floriano del Collio GO'],
  ],
  'English and German names': [
    ['Florence', 'Firenze FI'],
    ['Mailand', 'Milano MI'],
    ['venice', 'Venezia VE'],
    ['neapel', 'Napoli NA'],
  ],
  'unfinished names': [
    ['r', 'Roma RM'],
    ['la s', 'La Spezia SP'],
    ['reggio e', "Reggio nell'Emilia RE"],
    ['s giov rot', 'San Giovanni Rotondo FG'],
  ],
};

describe.each(Object.entries(FIRST_RESULTS))('%s', (_rule, examples) => {
  it.each(examples)('%p finds %s first', (query, expected) => {
    expect(getLabels(query)[0]).toBe(expected);
  });
});

describe('order', () => {
  it('puts an exact name before larger towns that start with it', () => {
    expect(getLabels('castro').slice(0, 3)).toEqual(['Castro LE', 'Castro BG', 'Castrovillari CS']);
  });

  it('puts a name typed verbatim before a larger town that differs by an accent', () => {
    expect(getLabels('paterno').slice(0, 2)).toEqual(['Paterno PZ', 'Paternò CT']);
  });

  it('puts larger towns first among names that start with the query', () => {
    expect(getLabels('reggio')).toEqual([
      'Reggio di Calabria RC',
      "Reggio nell'Emilia RE",
      'Reggiolo RE',
    ]);
  });

  it('puts a name that starts with the query before one that has it as a later word', () => {
    expect(getLabels('rossano')).toEqual(['Rossano Veneto VI', 'Corigliano-Rossano CS']);
  });
});

describe('limits', () => {
  it('returns at most 50 towns', () => {
    expect(searchTowns('s')).toHaveLength(50);
  });

  it.each(['', '   ', '.*', '🚑', 'xyzzy', 'constructor', 'milano rm'])(
    'finds nothing for %p',
    (query) => {
      expect(searchTowns(query)).toEqual([]);
    },
  );

  it('finds nothing for very long text', () => {
    expect(searchTowns('roma '.repeat(200_000))).toEqual([]);
  });
});

describe('properties', () => {
  it('finds any town first by its name and province', () => {
    fc.assert(
      fc.property(anyTown, (town) => {
        expect(searchTowns(`${town.name} (${town.province})`)[0]).toEqual(town);
      }),
      SEEDED_RUNS,
    );
  });

  it('has results at every keystroke of any name', () => {
    fc.assert(
      fc.property(anyTown, fc.nat(), ({ name }, index) => {
        expect(searchTowns(name.slice(0, 1 + (index % name.length)))).not.toEqual([]);
      }),
      SEEDED_RUNS,
    );
  });

  it('accepts any string', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(searchTowns(query).length).toBeLessThanOrEqual(50);
      }),
      SEEDED_RUNS,
    );
  });
});
