import type { QueueItem, QueueView, Spot } from '@gingham/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmDestructiveAction } from '@/services/dialog.service';
import {
  fetchQueuePage,
  type ReviewAction,
  reviewSpot,
  setSuspension,
} from '@/services/moderation.service';
import { CURSOR_PAGINATION, restartQueries, SPOT_LISTS_KEY } from '@/services/query-client';
import { showToast } from '@/services/toast.service';

import { useCurrentUser } from './useCurrentUser';
import { type ListState, useListState } from './useListState';
import { useWriteAction, type WriteAction } from './useWriteAction';

export type ModerationAction = ReviewAction | 'suspend' | 'liftSuspension';

interface ModerationRequest {
  spot: Spot;
  action: ModerationAction;
}

export function useModerationQueue(view: QueueView): ListState<QueueItem> {
  const user = useCurrentUser();
  const query = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [SPOT_LISTS_KEY, 'queue', user?.id, view],
    queryFn: ({ pageParam, signal }) => fetchQueuePage({ view, cursor: pageParam }, signal),
    gcTime: 0,
  });
  return useListState(query, query.data?.pages.flatMap(({ items }) => items) ?? []);
}

function applyModeration({ spot, action }: ModerationRequest): Promise<void> {
  if (action === 'suspend') return setSuspension(spot.ownerId, true);
  if (action === 'liftSuspension') return setSuspension(spot.ownerId, false);
  return reviewSpot(spot.id, action);
}

export function useModerateSpot(): WriteAction<ModerationRequest> {
  const { t } = useTranslation();

  function confirmSuspension({ authorName }: Spot): Promise<boolean> {
    const title = t('moderation.suspendQuestion', { name: authorName });
    const message = t('moderation.suspendMessage');
    return confirmDestructiveAction({ title, message }, t('moderation.actions.suspend'));
  }

  return useWriteAction({
    write: applyModeration,
    confirm: async ({ spot, action }) => action !== 'suspend' || confirmSuspension(spot),
    onSuccess: (_result, { action }) => {
      void restartQueries([SPOT_LISTS_KEY]);
      showToast({ tone: 'success', message: t(`moderation.results.${action}`) });
    },
  });
}
