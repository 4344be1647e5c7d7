import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DataList } from '@/components/common/DataList';
import { EmptyState } from '@/components/common/EmptyState';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useBlocksQuery, useUnblockAuthor } from '@/hooks/useBlocks';
import { useListState } from '@/hooks/useListState';
import { useBlocksStore } from '@/stores/blocks.store';

export function BlockList(): ReactNode {
  const { t } = useTranslation();
  const blocks = useBlocksStore((state) => state.blocks);
  const list = useListState(useBlocksQuery(), blocks);
  const unblockAuthor = useUnblockAuthor();

  return (
    <DataList
      list={list}
      getKey={({ userId }) => userId}
      emptyState={
        <EmptyState
          icon="ban-outline"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
        />
      }
      renderItem={({ userId, displayName }) => (
        <Card>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <View className="shrink flex-row items-center gap-3">
              <Avatar name={displayName} />
              <Text variant="row" className="shrink">
                {displayName}
              </Text>
            </View>
            <Button
              variant="secondary"
              size="small"
              label={t('blocks.unblock')}
              accessibilityLabel={t('blocks.unblockNamed', { name: displayName })}
              onPress={() => unblockAuthor.run(userId)}
            />
          </View>
        </Card>
      )}
    />
  );
}
