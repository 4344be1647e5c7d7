import { useQuery } from '@tanstack/react-query';

import { refreshUser } from '@/services/account.service';
import { useSessionStore } from '@/stores/session.store';

import { useBlocksQuery } from './useBlocks';
import { useFavouritesQuery } from './useFavourites';
import { useOwnSpotsQuery } from './useOwnSpots';

/** Refreshes the account's data on sign-in and on returning to the app, ready for offline use. */
export function useAccountSync(): void {
  const token = useSessionStore((state) => state.token);
  useQuery({
    queryKey: ['user', token],
    queryFn: ({ signal }) => refreshUser(signal),
    enabled: token !== null,
  });
  useBlocksQuery();
  useFavouritesQuery();
  useOwnSpotsQuery();
}
