import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '@/components/account/AccountSettings';
import { PreferenceSettings } from '@/components/account/PreferenceSettings';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TabHeader } from '@/components/layout/TabHeader';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsItem } from '@/components/ui/SettingsItem';
import { useDeleteAccount, useSignOut } from '@/hooks/useAccountActions';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  return (
    <Screen>
      <ScrollBody>
        <TabHeader title={t('tabs.Profile')} />
        {user ? (
          <ProfileCard user={user} />
        ) : (
          <SignInPrompt icon="person-outline" feature="account" />
        )}
        {user && <AccountSettings user={user} />}
        <PreferenceSettings />
        <SettingsGroup>
          <SettingsItem
            icon="information-circle-outline"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          {user && (
            <SettingsItem
              kind="action"
              icon="log-out-outline"
              label={t('profile.signOut')}
              onPress={signOut}
            />
          )}
          {user && (
            <SettingsItem
              kind="destructive"
              icon="trash-outline"
              label={t('profile.deleteAccount')}
              onPress={deleteAccount.run}
            />
          )}
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}
