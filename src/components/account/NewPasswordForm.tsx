import { LIMITS, type SetPassword, setPasswordSchema } from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { setPassword } from '@/services/account.service';
import { showToast } from '@/services/toast.service';

import { CodeForm } from './CodeForm';

interface NewPasswordFormProps {
  email: string;
  /** False for an account without a password, and after "Forgot your password?". */
  hasKnownPassword: boolean;
  onSaved: () => void;
}

/** Without the current password, the server may first ask for proof by an emailed code. */
export function NewPasswordForm({
  email,
  hasKnownPassword,
  onSaved,
}: NewPasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const [asksCurrentPassword, setAsksCurrentPassword] = useState(hasKnownPassword);
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);
  const form = useForm<SetPassword>({
    resolver: zodResolver(setPasswordSchema),
    defaultValues: { password: '', currentPassword: hasKnownPassword ? '' : undefined },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, {
    write: (passwords) => setPassword(email, passwords),
    onSuccess: (outcome) => {
      setIsAwaitingCode(outcome === 'codeSent');
      if (outcome !== 'saved') return;
      showToast({ tone: 'success', message: t('password.saved') });
      onSaved();
    },
    fieldByErrorCode: {
      password_too_common: 'password',
      wrong_current_password: 'currentPassword',
    },
  });

  function resubmitForm(): void {
    setIsAwaitingCode(false);
    submitForm();
  }

  function skipCurrentPassword(): void {
    setAsksCurrentPassword(false);
    form.reset({ password: form.getValues('password') });
  }

  if (isAwaitingCode) return <CodeForm address={{ email }} onVerified={resubmitForm} />;

  const lengthLimits = { min: LIMITS.passwordMinLength, max: LIMITS.passwordMaxLength };
  return (
    <>
      {asksCurrentPassword && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          isPassword
          label={t('password.current')}
          invalidMessage={t('password.required')}
          autoComplete="current-password"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormTextField
        control={form.control}
        name="password"
        isPassword
        label={t('password.new')}
        hint={t('password.hint', lengthLimits)}
        invalidMessage={t('password.invalid', lengthLimits)}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <Button label={t('password.save')} isBusy={isSubmitting} onPress={submitForm} />
      {asksCurrentPassword && (
        <Button
          variant="text"
          size="small"
          label={t('password.forgot')}
          onPress={skipCurrentPassword}
        />
      )}
    </>
  );
}
