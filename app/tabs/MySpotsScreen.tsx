import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Screen } from '@/components/layout/Screen';
import { OwnSpotList } from '@/components/spot/OwnSpotList';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function MySpotsScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen>
      {user ? <OwnSpotList /> : <SignInPrompt icon="location-outline" feature="mySpots" />}
    </Screen>
  );
}
