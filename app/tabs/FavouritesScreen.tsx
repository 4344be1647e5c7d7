import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { FavouriteList } from '@/components/favourites/FavouriteList';
import { Screen } from '@/components/layout/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function FavouritesScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen>
      {user ? <FavouriteList /> : <SignInPrompt icon="heart-outline" feature="favourites" />}
    </Screen>
  );
}
