import type { RequestCode, SignInResult } from '@gingham/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { CodeForm } from './CodeForm';
import { type CodeRequest, CredentialsForm } from './CredentialsForm';
import { DisplayNameForm } from './DisplayNameForm';
import { FormIntro } from './FormIntro';
import { NewPasswordForm } from './NewPasswordForm';

type Stage =
  | { name: 'credentials'; previousAddress?: RequestCode }
  | { name: 'code'; request: CodeRequest }
  | { name: 'displayName' }
  | { name: 'newPassword'; email: string };

interface SignInFlowProps {
  onFinished: () => void;
}

export function SignInFlow({ onFinished }: SignInFlowProps): ReactNode {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage>({ name: 'credentials' });
  const skipButton = (
    <Button variant="text" size="small" label={t('signIn.skip')} onPress={onFinished} />
  );

  function handleVerified({ isPasswordReset }: CodeRequest, { user, isNew }: SignInResult): void {
    if (isNew) setStage({ name: 'displayName' });
    else if (isPasswordReset && user.email) setStage({ name: 'newPassword', email: user.email });
    else onFinished();
  }

  switch (stage.name) {
    case 'credentials':
      return (
        <CredentialsForm
          previousAddress={stage.previousAddress}
          onCodeSent={(request) => setStage({ name: 'code', request })}
          onSignedIn={onFinished}
        />
      );
    case 'code':
      return (
        <>
          <CodeForm
            address={stage.request.address}
            onVerified={(result) => handleVerified(stage.request, result)}
          />
          <Button
            variant="muted"
            size="small"
            label={t('code.changeAddress')}
            onPress={() =>
              setStage({ name: 'credentials', previousAddress: stage.request.address })
            }
            className="-mt-4"
          />
        </>
      );
    case 'displayName':
      return (
        <>
          <FormIntro
            title={t('displayName.welcomeTitle')}
            message={t('displayName.welcomeMessage')}
          />
          <DisplayNameForm onSaved={onFinished} />
          {skipButton}
        </>
      );
    case 'newPassword':
      return (
        <>
          <FormIntro title={t('password.chooseTitle')} message={t('password.otherDevices')} />
          <NewPasswordForm email={stage.email} hasKnownPassword={false} onSaved={onFinished} />
          {skipButton}
        </>
      );
  }
}
