import type { Block, Spot } from '@gingham/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { blockAuthor, refreshBlocks, unblockAuthor } from '@/services/blocks.service';
import { confirmDestructiveAction } from '@/services/dialog.service';
import { restartQueries } from '@/services/query-client';
import { showToast } from '@/services/toast.service';
import { useBlocksStore } from '@/stores/blocks.store';

import { useCurrentUser } from './useCurrentUser';
import { useWriteAction, type WriteAction } from './useWriteAction';

const BLOCKS_KEY = 'blocks';

export function useBlocksQuery(): UseQueryResult<Block[]> {
  const user = useCurrentUser();
  return useQuery({
    queryKey: [BLOCKS_KEY, user?.id],
    queryFn: ({ signal }) => refreshBlocks(signal),
    enabled: user !== null,
  });
}

export function useBlockedUserIds(): ReadonlySet<string> {
  const blocks = useBlocksStore((state) => state.blocks);
  return useMemo(() => new Set(blocks.map(({ userId }) => userId)), [blocks]);
}

export function useBlockAuthor(onBlocked: () => void): WriteAction<Spot> {
  const { t } = useTranslation();
  return useWriteAction({
    write: blockAuthor,
    confirm: ({ authorName }) =>
      confirmDestructiveAction(
        {
          title: t('blocks.confirmTitle', { name: authorName }),
          message: t('blocks.confirmMessage'),
        },
        t('blocks.confirm'),
      ),
    onSuccess: (_result, { authorName }) => {
      void restartQueries([BLOCKS_KEY]);
      showToast({ tone: 'success', message: t('blocks.blocked', { name: authorName }) });
      onBlocked();
    },
  });
}

export function useUnblockAuthor(): WriteAction<string> {
  return useWriteAction({
    write: unblockAuthor,
    queueKey: BLOCKS_KEY,
    onSuccess: () => void restartQueries([BLOCKS_KEY]),
  });
}
