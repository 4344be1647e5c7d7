import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { QueueList } from '@/components/moderation/QueueList';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <NavigationHeader title={t('moderation.title')} />
      {user ? <QueueList /> : <SignInPrompt icon="shield-outline" feature="account" />}
    </Screen>
  );
}
