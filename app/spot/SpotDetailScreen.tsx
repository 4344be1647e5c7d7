import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadStateView } from '@/components/common/LoadStateView';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { SpotDetailContent } from '@/components/spot-detail/SpotDetailContent';
import { useSpot } from '@/hooks/useSpot';
import type { RootScreenProps } from '@/types/navigation.types';

export function SpotDetailScreen({ route }: RootScreenProps<'SpotDetail'>): ReactNode {
  const { t } = useTranslation();
  const { spot, isAuthorBlocked, loadState, refetch } = useSpot(route.params.spotId);
  if (spot) return <SpotDetailContent key={spot.id} spot={spot} />;

  return (
    <Screen>
      <NavigationHeader title={t('spot.title')} />
      <LoadStateView loadState={loadState} onRetry={refetch}>
        {isAuthorBlocked ? (
          <EmptyState
            icon="ban-outline"
            title={t('blocks.hiddenTitle')}
            message={t('blocks.hiddenMessage')}
          />
        ) : (
          <EmptyState
            icon="eye-off-outline"
            title={t('spot.unavailable')}
            message={t('spot.unavailableHint')}
          />
        )}
      </LoadStateView>
    </Screen>
  );
}
