import { type Login, loginSchema } from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { signInWithPassword } from '@/services/auth.service';

import { EmailField } from './EmailField';

interface PasswordSignInFormProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
  onSignedIn: () => void;
  onForgotPassword: () => void;
}

export function PasswordSignInForm({
  initialEmail,
  onEmailChange,
  onSignedIn,
  onForgotPassword,
}: PasswordSignInFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<Login>({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, {
    signInReason: null,
    write: signInWithPassword,
    onSuccess: onSignedIn,
    fieldByErrorCode: { invalid_credentials: 'password' },
  });

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        onEmailChange={onEmailChange}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        isPassword
        label={t('password.title')}
        invalidMessage={t('password.required')}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <Button label={t('signIn.action')} isBusy={isSubmitting} onPress={submitForm} />
      <Button variant="text" size="small" label={t('password.forgot')} onPress={onForgotPassword} />
    </>
  );
}
