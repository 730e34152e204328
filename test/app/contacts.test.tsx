import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../dev/samples';
import { advanceTime, getButton, press, typeText } from '../support/render-app';
import {
  ANNA,
  getListedNames,
  launchContactForm,
  launchContactList,
  MARCO,
  pressRole,
  submitContact,
} from '../support/sos-actions';

const stored = { contacts: [ANNA, MARCO] };

describe('contact list', () => {
  it('says why Add is disabled at five contacts', async () => {
    await launchContactList({ stored: { contacts: SAMPLE_CONTACTS } });
    expect(screen.getByText(/5 contacts, the maximum/)).toBeOnTheScreen();
  });

  it('labels a number digit by digit for screen readers', async () => {
    await launchContactList({ stored });
    expect(screen.getByLabelText('+ 3 9 3 3 3 1 2 3 4 5 6 7')).toBeOnTheScreen();
  });

  it('lists an added contact after the existing ones', async () => {
    await launchContactForm({ stored });
    await submitContact('Sara', '348 765 4321');
    expect(getListedNames()).toEqual(['Anna', 'Marco', 'Sara']);
  });

  it('deletes only the confirmed contact', async () => {
    const app = await launchContactList({ stored });
    await press('Delete Anna', 'Delete');
    expect(app.readStoredValue('contacts')).toEqual([MARCO]);
  });

  it('keeps a contact whose deletion is cancelled', async () => {
    await launchContactList({ stored });
    await press('Delete Anna', 'Cancel');
    expect(getListedNames()).toEqual(['Anna', 'Marco']);
  });
});

describe('contact form', () => {
  it('shows the resulting number and its country before saving', async () => {
    await launchContactForm();
    await typeText('Phone number', '0049 171 2345678');
    expect(screen.getByText('+49 171 2345678')).toBeOnTheScreen();
    expect(screen.getByText(/Germany/)).toBeOnTheScreen();
  });

  it('notes that a landline may not receive texts', async () => {
    await launchContactForm();
    await typeText('Phone number', '02 12345678');
    expect(screen.getByText('A landline may not receive texts.')).toBeOnTheScreen();
  });

  it.each([
    ['333123456O', /without letters/],
    ['112', /too short/],
    ['', /Enter a phone number/],
  ])('rejects the number %j with the reason', async (phone, reason) => {
    const app = await launchContactForm();
    await submitContact('Anna', phone);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(app.readStoredValue('contacts')).toBeNull();
  });

  it('rejects a megabyte of pasted text in both fields at once', async () => {
    await launchContactForm();
    await submitContact('Anna '.repeat(200_000), '3 '.repeat(500_000));
    expect(screen.getByText(/60 characters or fewer/)).toBeOnTheScreen();
    expect(screen.getByText(/not a valid number/)).toBeOnTheScreen();
  });

  it('saves one contact on a double tap', async () => {
    const app = await launchContactForm();
    await typeText('Name', 'Anna');
    await typeText('Phone number', '3331234567');

    fireEvent.press(getButton('Save contact'));
    fireEvent.press(getButton('Save contact'));
    await advanceTime();

    expect(app.readStoredValue('contacts')).toHaveLength(1);
  });

  it('renames a contact without a collision with its own number', async () => {
    const app = await launchContactList({ stored });
    await press('Edit Anna');
    await typeText('Name', 'Mamma');
    await press('Save contact');
    expect(app.readStoredValue('contacts')).toEqual([
      { ...ANNA, name: 'Mamma', updatedAt: '2027-01-10T13:32:00.000Z' },
      MARCO,
    ]);
  });

  it('rejects an edit to another spelling of a saved number, naming its contact', async () => {
    await launchContactList({ stored });
    await press('Edit Anna');
    await submitContact('Anna', '0039 347-765.4321');
    expect(screen.getByText(/already saved for Marco/)).toBeOnTheScreen();
  });
});

describe('a number with two readings', () => {
  it('saves +39 with Save alone when it is an Italian mobile', async () => {
    const app = await launchContactForm({ regionCode: 'DE' });
    await submitContact('Anna', '3331234567');
    expect(app.readStoredValue('contacts')).toMatchObject([{ phone: '+393331234567' }]);
  });

  it('requires a choice between an Italian landline and a German mobile', async () => {
    const app = await launchContactForm({ regionCode: 'DE' });
    await submitContact('Jonas', '0171 2345678');
    expect(screen.getByRole('radio', { name: /Italy.*Landline/ })).not.toBeChecked();
    expect(screen.getByText(/Choose .*which country/)).toBeOnTheScreen();
    expect(app.readStoredValue('contacts')).toBeNull();
  });

  it('saves the German mobile after one tap on it', async () => {
    const app = await launchContactForm({ regionCode: 'DE' });
    await submitContact('Jonas', '0171 2345678');
    await pressRole('radio', /Germany.*Mobile/);
    await press('Save contact');
    expect(app.readStoredValue('contacts')).toMatchObject([{ phone: '+491712345678' }]);
  });
});

describe('leaving the form', () => {
  it('asks nothing when no field changed', async () => {
    await launchContactList({ stored });
    await press('Edit Anna', 'Back');
    expect(getListedNames()).toEqual(['Anna', 'Marco']);
  });

  it('keeps the typed text on Keep editing', async () => {
    await launchContactForm();
    await typeText('Name', 'Sara');
    await press('Back', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sara');
  });

  it('returns to the unchanged list on Discard', async () => {
    await launchContactList({ stored });
    await press('Edit Anna');
    await typeText('Name', 'Mamma');
    await press('Back', 'Discard');
    expect(getListedNames()).toEqual(['Anna', 'Marco']);
  });
});

describe('address book', () => {
  it('saves a picked contact that has one number', async () => {
    const app = await launchContactForm({ pickerOutcome: 'oneNumber' });
    await press('Choose from address book', 'Save contact');
    expect(app.readStoredValue('contacts')).toMatchObject([
      { name: 'Sara', phone: '+393487654321' },
    ]);
  });

  it('offers the mobile before the landline', async () => {
    await launchContactForm({ pickerOutcome: 'severalNumbers' });
    await press('Choose from address book');
    const [first, second] = screen.getAllByRole('button', { name: /Mobile|Landline/ });
    expect(first).toHaveAccessibleName(/Mobile/);
    expect(second).toHaveAccessibleName(/Landline/);
  });

  it('saves the chosen one of several numbers', async () => {
    const app = await launchContactForm({ pickerOutcome: 'severalNumbers' });
    await press('Choose from address book', /Landline/, 'Save contact');
    expect(app.readStoredValue('contacts')).toMatchObject([
      { name: 'Luca', phone: '+390612345678' },
    ]);
  });

  it('fills in the name and asks for the number when the contact has none', async () => {
    await launchContactForm({ pickerOutcome: 'noNumber' });
    await press('Choose from address book');
    expect(screen.getByText(/has no phone number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Paolo');
  });

  it('keeps the typed text when the picker is cancelled', async () => {
    await launchContactForm({ pickerOutcome: 'cancelled' });
    await typeText('Name', 'Anna');
    await press('Choose from address book');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');
  });

  it('explains a denied permission and still allows manual entry', async () => {
    await launchContactForm({ pickerOutcome: 'denied' });
    await press('Choose from address book');
    expect(screen.getByText(/address book is not allowed/)).toBeOnTheScreen();

    await submitContact('Anna', '3331234567');
    expect(getListedNames()).toEqual(['Anna']);
  });

  it('uses a pick that takes a minute', async () => {
    const app = await launchContactForm({ faults: { pickContact: 'hang' } });
    await press('Choose from address book');
    await advanceTime(60_000);
    await app.changeDevice({ faults: {} });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sara');
  });
});
