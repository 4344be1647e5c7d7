import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { LoadState } from '@/types/load-state.types';

import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';

interface LoadStateViewProps {
  loadState: LoadState;
  onRetry: () => unknown;
  /** Shown in the `ready` state. */
  children: ReactNode;
}

export function LoadStateView({ loadState, onRetry, children }: LoadStateViewProps): ReactNode {
  const { t } = useTranslation();
  switch (loadState) {
    case 'loading':
      return <ListSkeleton />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon="thunderstorm-outline"
          title={t('loadError.title')}
          message={t('loadError.message')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      );
    case 'ready':
      return children;
  }
}
