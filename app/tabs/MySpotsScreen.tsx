import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutTab } from '@/components/account/SignedOutTab';
import { Screen } from '@/components/layout/Screen';
import { OwnSpotList } from '@/components/spot/OwnSpotList';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function MySpotsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      {user ? (
        <OwnSpotList />
      ) : (
        <SignedOutTab title={t('mySpots.title')} icon="location-outline" feature="mySpots" />
      )}
    </Screen>
  );
}
