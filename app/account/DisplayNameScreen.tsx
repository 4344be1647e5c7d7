import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { RootScreenProps } from '@/types/navigation.types';

export function DisplayNameScreen({ navigation }: RootScreenProps<'DisplayName'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationHeader title={t('displayName.title')} />
      <ScrollBody reachesBottomEdge>
        <DisplayNameForm onSaved={navigation.goBack} />
      </ScrollBody>
    </Screen>
  );
}
