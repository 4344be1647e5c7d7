import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/types/navigation.types';

export function PasswordScreen({ navigation, route }: RootScreenProps<'Password'>): ReactNode {
  const { t } = useTranslation();
  const { email, hasPassword } = route.params;
  const [asksCurrentPassword, setAsksCurrentPassword] = useState(hasPassword);

  return (
    <Screen>
      <NavigationHeader title={t(hasPassword ? 'password.change' : 'password.set')} />
      <ScrollBody reachesBottomEdge>
        <Text className="text-muted">{t('password.otherDevices')}</Text>
        <NewPasswordForm
          key={String(asksCurrentPassword)}
          email={email}
          asksCurrentPassword={asksCurrentPassword}
          onSaved={navigation.goBack}
        />
        {asksCurrentPassword && (
          <Button
            variant="text"
            size="small"
            label={t('password.forgot')}
            onPress={() => setAsksCurrentPassword(false)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
