import { resolveLanguage } from './language';

describe('resolveLanguage', () => {
  it('prefers the user’s choice to the device’s language', () => {
    expect(resolveLanguage('de', ['it'])).toBe('de');
  });

  it('takes the first supported device language', () => {
    expect(resolveLanguage('system', ['fr', 'it', 'en'])).toBe('it');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['fr'])).toBe('en');
  });
});
