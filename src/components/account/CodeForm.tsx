import {
  LIMITS,
  type RequestCode,
  signInCodeSchema,
  type SignInResult,
  type VerifyCode,
  verifyCodeSchema,
} from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { signInWithCode } from '@/services/auth.service';

import { FormIntro } from './FormIntro';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  /** Where the code was sent. */
  address: RequestCode;
  onVerified: (result: SignInResult) => void;
}

export function CodeForm({ address, onVerified }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<VerifyCode>({
    resolver: zodResolver(verifyCodeSchema),
    defaultValues: { ...address, code: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, {
    signInReason: null,
    write: signInWithCode,
    onSuccess: onVerified,
    fieldByErrorCode: { invalid_code: 'code' },
  });

  // A complete code, whether typed, pasted or autofilled, submits itself.
  const completeCode = signInCodeSchema.safeParse(
    useWatch({ control: form.control, name: 'code' }),
  ).data;
  const submitCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (completeCode) submitCode();
  }, [completeCode]);

  return (
    <>
      <FormIntro
        title={t('code.title')}
        message={t('code.message', {
          address: address.email ?? address.phone,
          minutes: LIMITS.signInCodeLifetimeMinutes,
        })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('code.label')}
        invalidMessage={t('code.invalid')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.continue')} isBusy={isSubmitting} onPress={submitForm} />
      <ResendCodeButton address={address} />
    </>
  );
}
