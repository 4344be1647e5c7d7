import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutTab } from '@/components/account/SignedOutTab';
import { FavouriteList } from '@/components/favourites/FavouriteList';
import { Screen } from '@/components/layout/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      {user ? (
        <FavouriteList />
      ) : (
        <SignedOutTab title={t('tabs.Favourites')} icon="heart-outline" feature="favourites" />
      )}
    </Screen>
  );
}
