import { QUEUE_VIEWS, type QueueView } from '@gingham/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataList } from '@/components/common/DataList';
import { EmptyState } from '@/components/common/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useModerateSpot, useModerationQueue } from '@/hooks/useModeration';

import { QueueCard } from './QueueCard';

export function QueueList(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<QueueView>('reported');
  const list = useModerationQueue(view);
  const moderateSpot = useModerateSpot();

  return (
    <DataList
      list={list}
      getKey={({ spot }) => spot.id}
      header={
        <SegmentedControl
          label={t('moderation.title')}
          options={QUEUE_VIEWS}
          value={view}
          getOptionLabel={(option) => t(`moderation.views.${option}`)}
          onChange={setView}
        />
      }
      emptyState={
        <EmptyState icon="shield-checkmark-outline" title={t(`moderation.empty.${view}`)} />
      }
      renderItem={(item) => (
        <QueueCard
          item={item}
          isDisabled={moderateSpot.isPending}
          onAction={(action) => moderateSpot.run({ spot: item.spot, action })}
        />
      )}
    />
  );
}
