import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useOwnRoute } from '@/hooks/useOwnRoute';
import type { RootScreenProps } from '@/types/navigation.types';

export function PasswordScreen({ route }: RootScreenProps<'Password'>): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useOwnRoute();
  const { email, hasPassword } = route.params;

  return (
    <Screen>
      <NavigationHeader title={t(hasPassword ? 'password.change' : 'password.set')} />
      <ScrollBody reachesBottomEdge>
        <Text className="text-muted">{t('password.otherDevices')}</Text>
        <NewPasswordForm email={email} hasKnownPassword={hasPassword} onSaved={closeScreen} />
      </ScrollBody>
    </Screen>
  );
}
