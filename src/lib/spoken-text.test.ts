import { joinSpokenParts, spellDigits, spellEmergencyNumbers } from './spoken-text';

describe('spellDigits', () => {
  it('separates every digit, whatever the grouping', () => {
    expect(spellDigits('+39 02 123')).toBe('+ 3 9 0 2 1 2 3');
  });
});

describe('spellEmergencyNumbers', () => {
  it('spells each emergency number in a sentence', () => {
    expect(spellEmergencyNumbers('Call 112, 118 or 116117.')).toBe(
      'Call 1 1 2, 1 1 8 or 1 1 6 1 1 7.',
    );
  });

  it.each(['45.11200, 9.00112', '112.4\u00a0km', '118,0\u00a0km', '±112\u00a0m', '112 km', '1120'])(
    'leaves the quantity "%s" unchanged',
    (text) => {
      expect(spellEmergencyNumbers(text)).toBe(text);
    },
  );
});

describe('joinSpokenParts', () => {
  it('joins the parts that are present into one sentence', () => {
    expect(joinSpokenParts(['Call 118', null, '', undefined, 'Ambulance'])).toBe(
      'Call 1 1 8, Ambulance',
    );
  });
});
