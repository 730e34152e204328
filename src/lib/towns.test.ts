import { getTown, getTowns } from './towns';

describe('towns', () => {
  it('restores the fields of the source row', () => {
    expect(getTowns().find(({ name }) => name === 'Agliè')).toEqual({
      name: 'Agliè',
      otherName: null,
      province: 'TO',
      population: 2548,
      lat: 45.368,
      lon: 7.768,
    });
  });

  it('carries the official second name', () => {
    expect(getTowns().find(({ name }) => name === 'Bolzano')?.otherName).toBe('Bozen');
  });

  it('rejects an index beyond the table', () => {
    expect(() => getTown(getTowns().length)).toThrow(RangeError);
  });

  it('loads no town asset when the search modules are imported', () => {
    const loadAsset = jest.fn();
    jest.doMock('../../assets/data/towns.json', loadAsset);
    jest.doMock('../../assets/data/town-search-index.json', loadAsset);

    jest.isolateModules(() => {
      ['./town-search', './nearest-town', './facility-name-search'].forEach((path) =>
        jest.requireActual(path),
      );
    });

    expect(loadAsset).not.toHaveBeenCalled();
  });
});
