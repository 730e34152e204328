import { getCountryName } from './country-name';

describe('getCountryName', () => {
  it.each([
    ['en', 'Germany'],
    ['it', 'Germania'],
    ['de', 'Deutschland'],
  ])('names DE in %s', (language, expected) => {
    expect(getCountryName('DE', language)).toBe(expected);
  });

  it('falls back to the code of a calling region outside ISO 3166', () => {
    expect(getCountryName('AC', 'en')).toBe('AC');
  });
});
