import { createContactFormSchema } from './sos-contact';

function parseForm(values, context = {}) {
  const schema = createContactFormSchema({
    otherContacts: [],
    deviceRegion: 'IT',
    describeError: (error) => error,
    ...context,
  });
  const result = schema.safeParse({
    name: 'Anna',
    phone: '3331234567',
    chosenNumber: null,
    ...values,
  });
  return result.success ? result.data : result.error.issues.map(({ message }) => message);
}

describe('createContactFormSchema', () => {
  it.each(['A', 'a'.repeat(60), '😀'.repeat(60), 'Niccolò D’Angelo'])(
    'accepts the name %s',
    (name) => {
      expect(parseForm({ name })).toEqual({ name, phone: '+393331234567' });
    },
  );

  it.each([
    [' \n ', 'nameEmpty'],
    ['\u200e\u200b', 'nameEmpty'],
    ['a'.repeat(61), 'nameTooLong'],
  ])('rejects the name %j with %s', (name, error) => {
    expect(parseForm({ name })).toEqual([error]);
  });

  it('reduces a pasted name to one trimmed line', () => {
    expect(parseForm({ name: '\u202a Anna\n  Rossi ' }).name).toBe('Anna Rossi');
  });

  it('ignores a reading that was chosen for other digits', () => {
    const values = { phone: '0172 2345678', chosenNumber: '+491712345678' };
    expect(parseForm(values, { deviceRegion: 'DE' })).toEqual(['phoneAmbiguous']);
  });

  it('checks the chosen reading, not the preselected one, for duplicates', () => {
    const values = { phone: '(312) 555-0123', chosenNumber: '+13125550123' };
    const otherContacts = [{ name: 'Sam', phone: '+13125550123' }];
    expect(parseForm(values, { deviceRegion: 'US', otherContacts })).toEqual(['phoneDuplicate']);
  });
});
