import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/use-app-store';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useHapticConfirmation } from '@/hooks/use-haptic-confirmation';
import { formatPhoneNumber } from '@/lib/phone-number';
import {
  createContactFormSchema,
  type ContactDetails,
  type ContactFormValues,
} from '@/lib/sos-contact';

export type ContactFormApi = UseFormReturn<ContactFormValues, unknown, ContactDetails>;

type ContactForm = {
  form: ContactFormApi;
  saveStatus: 'idle' | 'saving' | 'saved' | 'failed';
  submitForm: () => Promise<void>;
};

/** Edits the contact with `contactId`, or adds one when it is undefined. */
export function useContactForm(contactId: string | undefined): ContactForm {
  const { t } = useTranslation();
  const { list, addContact, updateContact } = useAppStore('contacts', (state) => state);
  const showToast = useAppStore('overlay', (state) => state.showToast);
  const playConfirmation = useHapticConfirmation();
  const [saveStatus, setSaveStatus] = useState<ContactForm['saveStatus']>('idle');
  // Validation is asynchronous, so a second tap can arrive before `saveStatus` changes.
  const isSubmittingRef = useRef(false);

  const contacts = list.status === 'loaded' ? list.contacts : [];
  const editedContact = contacts.find(({ id }) => id === contactId);
  const schema = createContactFormSchema({
    otherContacts: contacts.filter(({ id }) => id !== contactId),
    deviceRegion: useDeviceLocale().regionCode,
    describeError: (error, name = '') => t(`contactForm.errors.${error}`, { name }),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: editedContact?.name ?? '',
      phone: editedContact ? formatPhoneNumber(editedContact.phone) : '',
      chosenNumber: null,
    },
  });

  async function saveContact(details: ContactDetails): Promise<void> {
    setSaveStatus('saving');
    const write = contactId === undefined ? addContact(details) : updateContact(contactId, details);
    await write.then(
      () => {
        playConfirmation();
        showToast('success', 'contactSaved');
        setSaveStatus('saved');
      },
      () => setSaveStatus('failed'),
    );
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(saveContact)();
    isSubmittingRef.current = false;
  }

  return { form, saveStatus, submitForm };
}
