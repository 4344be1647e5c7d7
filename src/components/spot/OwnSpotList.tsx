import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DataList } from '@/components/common/DataList';
import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useOwnSpots } from '@/hooks/useOwnSpots';
import { useSpotFormLauncher } from '@/hooks/useSpotFormLauncher';
import { fetchAllOwnSpots } from '@/services/spots.service';
import { useNetworkStore } from '@/stores/network.store';

import { DraftNotice } from './DraftNotice';
import { GpxExportButton } from './GpxExportButton';
import { SpotRow } from './SpotRow';
import { SpotStatus } from './SpotStatus';

export function OwnSpotList(): ReactNode {
  const { t } = useTranslation();
  const list = useOwnSpots();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const { openAddForm } = useSpotFormLauncher();

  return (
    <DataList
      list={list}
      getKey={(spot) => spot.id}
      header={
        <>
          <TabHeader title={t('mySpots.title')}>
            {list.items.length > 0 && (
              <GpxExportButton
                fileName="my-spots"
                loadSpots={isOffline ? () => list.items : fetchAllOwnSpots}
              />
            )}
          </TabHeader>
          <DraftNotice />
        </>
      }
      emptyState={
        <EmptyState
          icon="location-outline"
          title={t('mySpots.emptyTitle')}
          message={t('mySpots.emptyMessage')}
        >
          <Button icon="add" label={t('mySpots.addFirst')} onPress={openAddForm} />
        </EmptyState>
      }
      renderItem={(spot) => (
        <Card>
          <SpotRow spot={spot} />
          <SpotStatus spot={spot} />
        </Card>
      )}
    />
  );
}
