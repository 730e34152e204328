import { searchDirectory } from './directory-search';

function getHeadings(query) {
  return searchDirectory(query)
    .filter(({ type }) => type === 'heading')
    .map(({ key }) => key);
}

describe('searchDirectory', () => {
  it('puts hospitals after the three best towns', () => {
    const types = searchDirectory('castro').map(({ type }) => type);
    expect(types.slice(0, 6)).toEqual(['heading', 'town', 'town', 'town', 'heading', 'facility']);
  });

  it.each([
    ['castro', ['towns', 'hospitals', 'moreTowns']],
    ['lipari', ['towns', 'hospitals']],
    ['niguarda', ['hospitals']],
    ['roccaforte', ['towns']],
    ['zzzzzz', []],
  ])('has a heading for each non-empty group of "%s"', (query, expectedHeadings) => {
    expect(getHeadings(query)).toEqual(expectedHeadings);
  });

  it('gives towns of the same name distinct keys', () => {
    const keys = searchDirectory('castro').map(({ key }) => key);
    expect(new Set(keys).size).toBe(keys.length);
  });
});
