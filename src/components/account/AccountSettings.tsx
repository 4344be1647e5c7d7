import type { User } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsItem } from '@/components/ui/SettingsItem';
import { useRootNavigation } from '@/hooks/useRootNavigation';

interface AccountSettingsProps {
  user: User;
}

export function AccountSettings({ user }: AccountSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { email, hasPassword, role } = user;
  return (
    <Section title={t('profile.account')}>
      <SettingsGroup>
        {role === 'moderator' && (
          <SettingsItem
            icon="shield-outline"
            label={t('moderation.title')}
            onPress={() => navigate('ModerationQueue')}
          />
        )}
        <SettingsItem
          icon="person-outline"
          label={t('displayName.title')}
          onPress={() => navigate('DisplayName')}
        />
        {email !== null && (
          <SettingsItem
            icon="key-outline"
            label={t(hasPassword ? 'password.change' : 'password.set')}
            onPress={() => navigate('Password', { email, hasPassword })}
          />
        )}
        <SettingsItem
          icon="ban-outline"
          label={t('blocks.title')}
          onPress={() => navigate('BlockedAuthors')}
        />
      </SettingsGroup>
    </Section>
  );
}
