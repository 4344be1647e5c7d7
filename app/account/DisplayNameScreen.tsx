import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useOwnRoute } from '@/hooks/useOwnRoute';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useOwnRoute();
  return (
    <Screen>
      <NavigationHeader title={t('displayName.title')} />
      <ScrollBody reachesBottomEdge>
        <DisplayNameForm onSaved={closeScreen} />
      </ScrollBody>
    </Screen>
  );
}
