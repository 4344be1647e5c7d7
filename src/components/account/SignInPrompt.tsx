import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/ui/Button';
import { requireSignIn } from '@/services/session.service';
import { useSessionStore } from '@/stores/session.store';
import type { IconName } from '@/types/icon.types';

export interface SignInPromptProps {
  icon: IconName;
  feature: 'favourites' | 'mySpots' | 'account';
}

/** Stands in for content that needs an account. After a 401 it opens Sign in unasked. */
export function SignInPrompt({ icon, feature }: SignInPromptProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isExpired = useSessionStore((state) => state.isExpired);

  useEffect(() => {
    if (isFocused && isExpired) void requireSignIn('expired');
  }, [isFocused, isExpired]);

  return (
    <EmptyState
      icon={icon}
      title={t(`signInPrompt.${feature}.title`)}
      message={t(`signInPrompt.${feature}.message`)}
    >
      <Button label={t('signIn.action')} onPress={() => requireSignIn('general')} />
    </EmptyState>
  );
}
