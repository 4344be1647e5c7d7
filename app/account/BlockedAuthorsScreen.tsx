import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockList } from '@/components/account/BlockList';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function BlockedAuthorsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <NavigationHeader title={t('blocks.title')} />
      {user ? <BlockList /> : <SignInPrompt icon="ban-outline" feature="account" />}
    </Screen>
  );
}
