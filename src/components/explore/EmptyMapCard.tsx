import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useActiveFilters } from '@/hooks/useActiveFilters';
import { useSpotFormLauncher } from '@/hooks/useSpotFormLauncher';
import { resetFilters } from '@/stores/filters.store';
import { FLOATING_SHADOW } from '@/theme/effects';
import { countActiveFilters } from '@/utils/filters';

export function EmptyMapCard(): ReactNode {
  const { t } = useTranslation();
  const { openAddForm } = useSpotFormLauncher();
  const isFiltered = countActiveFilters(useActiveFilters()) > 0;
  const cause = isFiltered ? 'noMatches' : 'noSpots';

  return (
    <View className="shrink rounded-lg border border-line bg-card" style={FLOATING_SHADOW}>
      <ScrollView contentContainerClassName="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon={isFiltered ? 'options-outline' : 'trail-sign-outline'} size={48} />
          <View className="flex-1">
            <Text variant="row">{t(`map.${cause}.title`)}</Text>
            <Text variant="caption">{t(`map.${cause}.message`)}</Text>
          </View>
        </View>
        <Button
          label={t(`map.${cause}.action`)}
          onPress={isFiltered ? resetFilters : openAddForm}
        />
      </ScrollView>
    </View>
  );
}
