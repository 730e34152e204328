import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressBookPicker } from '@/components/contacts/address-book-picker';
import { ContactFields } from '@/components/contacts/contact-fields';
import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { GroupHeading } from '@/components/ui/group-heading';
import { Notice } from '@/components/ui/notice';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { useContactForm } from '@/hooks/use-contact-form';
import type { ScreenProps } from '@/navigation/routes';

export function ContactFormScreen({ navigation, route }: ScreenProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation();
  const contactId = route.params?.contactId;
  const { form, saveStatus, submitForm } = useContactForm(contactId);
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && saveStatus !== 'saved', ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (saveStatus === 'saved') navigation.goBack();
  }, [saveStatus, navigation]);

  function fillFields(name: string, phone: string): void {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    form.setValue('name', name, options);
    form.setValue('phone', phone, options);
  }

  const footer = (
    <Button
      label={t('contactForm.save')}
      isDisabled={saveStatus === 'saving' || saveStatus === 'saved'}
      onPress={submitForm}
    />
  );

  return (
    <ScreenLayout
      isForm
      header={<TitleBar title={t(contactId ? 'contactForm.editTitle' : 'contacts.add')} />}
      footer={footer}
    >
      {!contactId && (
        <>
          <AddressBookPicker onPick={fillFields} />
          <GroupHeading title={t('contactForm.manualEntry')} />
        </>
      )}
      <ContactFields form={form} />
      {saveStatus === 'failed' ? (
        <Notice icon="error" tone="danger" body={t('contactForm.saveFailed')} />
      ) : (
        <Notice icon="lock" body={t('contacts.storageNote')} />
      )}
      {blockedAction && (
        <ConfirmationSheet
          icon="edit"
          title={t('contactForm.discard.title')}
          body={t('contactForm.discard.body')}
          confirmLabel={t('contactForm.discard.confirm')}
          cancelLabel={t('contactForm.discard.cancel')}
          onCancel={() => setBlockedAction(null)}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
        />
      )}
    </ScreenLayout>
  );
}
