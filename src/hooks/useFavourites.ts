import type { Spot } from '@gingham/contract';
import { useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDestructiveAction } from '@/services/dialog.service';
import {
  clearFavourites,
  type FavouriteChange,
  refreshFavourites,
  saveFavouriteChange,
} from '@/services/favourites.service';
import { triggerHaptic } from '@/services/haptics.service';
import { queryClient, restartQueries } from '@/services/query-client';
import { showToast } from '@/services/toast.service';
import { type FavouriteReference, useFavouritesStore } from '@/stores/favourites.store';
import { useSpotCacheStore } from '@/stores/spot-cache.store';

import { useBlockedUserIds } from './useBlocks';
import { useCurrentUser } from './useCurrentUser';
import { useWriteAction, type WriteAction } from './useWriteAction';

const FAVOURITES_KEY = 'favourites';

export interface FavouriteItem extends FavouriteReference {
  /** Undefined if the spot was removed or is not cached. */
  spot: Spot | undefined;
}

export function useFavouritesQuery(): UseQueryResult<FavouriteReference[]> {
  const user = useCurrentUser();
  return useQuery({
    queryKey: [FAVOURITES_KEY, user?.id],
    queryFn: ({ signal }) => refreshFavourites(signal),
    enabled: user !== null,
  });
}

/** A write updates the store itself, so only a list response that may predate it is refetched. */
function restartListRequestInFlight(): void {
  const queryKey = [FAVOURITES_KEY];
  if (queryClient.isFetching({ queryKey }) > 0) void restartQueries(queryKey);
}

/** For each spot with unconfirmed changes, whether the latest one makes it a favourite. */
function usePendingChanges(): ReadonlyMap<string, boolean> {
  const changes = useMutationState({
    filters: { mutationKey: [FAVOURITES_KEY], status: 'pending' },
    select: ({ state }) => state.variables as FavouriteChange | undefined,
  });
  return useMemo(
    () =>
      new Map(changes.flatMap((change) => (change ? [[change.spotId, change.isFavourite]] : []))),
    [changes],
  );
}

/** Shows a tap at once, and settles on what the server confirmed. */
export function useIsFavourite(spotId: string): boolean {
  const isConfirmed = useFavouritesStore(({ favourites }) =>
    favourites.some((favourite) => favourite.spotId === spotId),
  );
  return usePendingChanges().get(spotId) ?? isConfirmed;
}

/** Newest first, without pending removals and without blocked authors' spots. */
export function useFavourites(): FavouriteItem[] {
  const references = useFavouritesStore((state) => state.favourites);
  const entries = useSpotCacheStore((state) => state.entries);
  const blockedUserIds = useBlockedUserIds();
  const pendingChanges = usePendingChanges();

  return references.flatMap((reference) => {
    const spot = entries.get(reference.spotId)?.spot;
    if (pendingChanges.get(reference.spotId) === false) return [];
    if (spot && blockedUserIds.has(spot.ownerId)) return [];
    return [{ ...reference, spot: reference.isRemoved ? undefined : spot }];
  });
}

export function useChangeFavourite<Change extends FavouriteChange = FavouriteChange>(
  onSaved?: (change: Change) => void,
): WriteAction<Change> {
  return useWriteAction<Change>({
    signInReason: 'favourite',
    queueKey: FAVOURITES_KEY,
    write: saveFavouriteChange,
    onSuccess: (_result, change) => {
      restartListRequestInFlight();
      onSaved?.(change);
    },
  });
}

/** Removes a favourite from the list and offers Undo, if its spot still exists. */
export function useRemoveFavourite(): (favourite: FavouriteItem) => void {
  const { t } = useTranslation();
  const restoration = useChangeFavourite();
  const removal = useChangeFavourite<FavouriteChange & FavouriteItem>(({ spotId, isRemoved }) => {
    const undoAction = {
      label: t('favourites.undo'),
      onPress: () => restoration.run({ spotId, isFavourite: true }),
    };
    showToast({
      tone: 'success',
      message: t('favourites.removed'),
      action: isRemoved ? undefined : undoAction,
    });
  });
  return (favourite) => {
    triggerHaptic();
    removal.run({ ...favourite, isFavourite: false });
  };
}

export function useClearFavourites(): WriteAction {
  const { t } = useTranslation();
  return useWriteAction({
    queueKey: FAVOURITES_KEY,
    write: clearFavourites,
    confirm: () =>
      confirmDestructiveAction(
        { title: t('favourites.clearQuestion'), message: t('common.cannotBeUndone') },
        t('favourites.clearAll'),
      ),
    onSuccess: restartListRequestInFlight,
  });
}
