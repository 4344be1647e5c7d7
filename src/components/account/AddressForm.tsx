import { type RequestCode, requestCodeSchema } from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { requestCode } from '@/services/auth.service';

import { EmailField } from './EmailField';

interface AddressFormProps {
  /** Its one key selects the field: `email` or `phone`. */
  initialAddress: RequestCode;
  onTextChange: (text: string) => void;
  onCodeSent: (address: RequestCode) => void;
}

export function AddressForm({
  initialAddress,
  onTextChange,
  onCodeSent,
}: AddressFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<RequestCode>({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: initialAddress,
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, {
    signInReason: null,
    write: requestCode,
    onSuccess: (_result, address) => onCodeSent(address),
    fieldByErrorCode: { invalid_input: 'email' in initialAddress ? 'email' : 'phone' },
  });

  return (
    <>
      {'email' in initialAddress ? (
        <EmailField
          control={form.control}
          name="email"
          onEmailChange={onTextChange}
          onSubmitEditing={submitForm}
        />
      ) : (
        <FormTextField
          control={form.control}
          name="phone"
          label={t('signIn.phone')}
          hint={t('signIn.phoneHint')}
          invalidMessage={t('signIn.invalidPhone')}
          inputMode="tel"
          autoComplete="tel"
          onChange={({ nativeEvent }) => onTextChange(nativeEvent.text)}
          onSubmitEditing={submitForm}
        />
      )}
      <Button label={t('signIn.sendCode')} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
