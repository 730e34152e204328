import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneReadings } from '@/components/contacts/phone-readings';
import { TextField } from '@/components/ui/text-field';
import type { ContactFormApi } from '@/hooks/use-contact-form';

type Props = { form: ContactFormApi };

export function ContactFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [phone, chosenNumber] = useWatch({ control, name: ['phone', 'chosenNumber'] });

  function chooseNumber(e164: string): void {
    form.setValue('chosenNumber', e164, { shouldDirty: true });
    void form.trigger('phone');
  }

  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('contactForm.name')}
            icon="person"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
          />
        )}
      />
      <Controller
        control={control}
        name="phone"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('contactForm.phone')}
            icon="call"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            inputMode="tel"
            returnKeyType="done"
          />
        )}
      />
      <PhoneReadings phone={phone} chosenNumber={chosenNumber} onChoose={chooseNumber} />
    </>
  );
}
