import type { RequestCode } from '@gingham/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAuthMethods } from '@/hooks/useAuthMethods';
import { useSessionStore } from '@/stores/session.store';

import { AddressForm } from './AddressForm';
import { FormIntro } from './FormIntro';
import { LegalNotice } from './LegalNotice';
import { PasswordSignInForm } from './PasswordSignInForm';

type SignInMethod = 'email' | 'phone' | 'password';

export interface CodeRequest {
  address: RequestCode;
  isPasswordReset: boolean;
}

interface CredentialsFormProps {
  /** The address of an earlier attempt, for correcting a typing error. */
  previousAddress: RequestCode | undefined;
  onCodeSent: (request: CodeRequest) => void;
  onSignedIn: () => void;
}

export function CredentialsForm({
  previousAddress,
  onCodeSent,
  onSignedIn,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const reason = useSessionStore((state) => state.signInReason) ?? 'general';
  const methods: SignInMethod[] = useAuthMethods().sms
    ? ['email', 'phone', 'password']
    : ['email', 'password'];
  const [method, setMethod] = useState<SignInMethod>(previousAddress?.phone ? 'phone' : 'email');
  const [email, setEmail] = useState(previousAddress?.email ?? '');
  const [phone, setPhone] = useState(previousAddress?.phone ?? '');
  const [isPasswordReset, setIsPasswordReset] = useState(false);

  const addressForm = (
    <AddressForm
      key={method}
      initialAddress={method === 'phone' ? { phone } : { email }}
      onTextChange={method === 'phone' ? setPhone : setEmail}
      onCodeSent={(address) => onCodeSent({ address, isPasswordReset })}
    />
  );

  if (isPasswordReset) {
    return (
      <>
        <FormIntro title={t('password.resetTitle')} message={t('password.resetMessage')} />
        {addressForm}
        <Button
          variant="text"
          size="small"
          label={t('common.back')}
          onPress={() => setIsPasswordReset(false)}
        />
      </>
    );
  }
  return (
    <>
      <FormIntro title={t(`signIn.titles.${reason}`)} message={t('signIn.message')} />
      <SegmentedControl
        label={t('signIn.method')}
        options={methods}
        value={method}
        getOptionLabel={(option) => t(`signIn.methods.${option}`)}
        onChange={setMethod}
      />
      {method === 'password' ? (
        <PasswordSignInForm
          initialEmail={email}
          onEmailChange={setEmail}
          onSignedIn={onSignedIn}
          onForgotPassword={() => setIsPasswordReset(true)}
        />
      ) : (
        addressForm
      )}
      <LegalNotice />
    </>
  );
}
