import { z } from 'zod';

import { parsePhoneInput, type PhoneInputError, type PhoneReading } from './phone-number';

export const MAX_CONTACT_COUNT = 5;
const MAX_NAME_LENGTH = 60;
const DIRECTION_MARK_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export type SosContact = {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  createdAt: string;
  updatedAt: string;
};

export type ContactDetails = Pick<SosContact, 'name' | 'phone'>;

export type ContactFormValues = {
  name: string;
  phone: string;
  /** The E.164 number of the reading that the user chose, when `phone` has two. */
  chosenNumber: string | null;
};

type ContactFormError =
  PhoneInputError | 'nameEmpty' | 'nameTooLong' | 'phoneAmbiguous' | 'phoneDuplicate';

type ContactFormContext = {
  /** Every saved contact except the one being edited. */
  otherContacts: SosContact[];
  deviceRegion: string | null;
  describeError: (error: ContactFormError, existingName?: string) => string;
};

function normalizeName(name: string): string {
  return name.normalize('NFC').replace(DIRECTION_MARK_PATTERN, '').replace(/\s+/g, ' ').trim();
}

export function selectReading(
  options: { readings: PhoneReading[]; defaultReading: PhoneReading | null },
  chosenNumber: string | null,
): PhoneReading | null {
  return options.readings.find(({ e164 }) => e164 === chosenNumber) ?? options.defaultReading;
}

export function createContactFormSchema({
  otherContacts,
  deviceRegion,
  describeError,
}: ContactFormContext): z.ZodType<ContactDetails, ContactFormValues> {
  return z
    .object({ name: z.string(), phone: z.string(), chosenNumber: z.string().nullable() })
    .transform((values, context) => {
      function addError(field: string, error: ContactFormError, existingName?: string): never {
        const message = describeError(error, existingName);
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }

      const name = normalizeName(values.name);
      if (name === '') addError('name', 'nameEmpty');
      if ([...name].length > MAX_NAME_LENGTH) addError('name', 'nameTooLong');

      const phoneInput = parsePhoneInput(values.phone, deviceRegion);
      if (phoneInput.status === 'invalid') return addError('phone', phoneInput.error);
      const reading = selectReading(phoneInput, values.chosenNumber);
      if (reading === null) return addError('phone', 'phoneAmbiguous');
      const duplicate = otherContacts.find(({ phone }) => phone === reading.e164);
      if (duplicate) return addError('phone', 'phoneDuplicate', duplicate.name);

      return { name, phone: reading.e164 };
    });
}
