import type { User } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GinghamPattern } from '@/components/common/GinghamPattern';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { APP_CONFIG } from '@/constants/app-config';

interface ProfileCardProps {
  user: User;
}

export function ProfileCard({ user }: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-lg border border-line bg-card">
      <View className="h-[60px]">
        <GinghamPattern checkSize={20} />
      </View>
      <View className="gap-2 px-4 pb-4">
        <View className="-mt-9 flex-row items-end justify-between">
          <View className="rounded-full border-4 border-card">
            <Avatar name={user.displayName} size={64} />
          </View>
          {user.role === 'moderator' && (
            <Badge icon="shield-checkmark" label={t('profile.moderator')} />
          )}
        </View>
        <View>
          <Text variant="subheading">{user.displayName}</Text>
          <Text variant="caption">{user.email ?? user.phone}</Text>
        </View>
        {user.isSuspended && (
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            message={t('profile.suspended', { email: APP_CONFIG.contactEmail })}
          />
        )}
      </View>
    </View>
  );
}
