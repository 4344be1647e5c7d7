import { SPOT_TYPES } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TypeChips } from '@/components/filters/TypeChips';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPOT_FEATURE_ICONS } from '@/constants/spot-icons';
import { useActiveFilters } from '@/hooks/useActiveFilters';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useFiltersStore } from '@/stores/filters.store';
import { countActiveFilters, hasPicnicPreset, togglePicnicPreset } from '@/utils/filters';

export function FilterChipBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const filters = useActiveFilters();
  const activeCount = countActiveFilters(filters);
  const isShaded = filters.sunExposure === 'shaded';

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4 py-2"
    >
      <Chip
        isFloating
        icon="options-outline"
        label={t('filters.title')}
        onPress={() => navigation.navigate('Filters')}
      >
        {activeCount > 0 && (
          <View className="min-w-5 items-center rounded-full bg-primary px-1.5 py-px">
            <Text variant="caption" className="font-extrabold text-on-primary">
              {activeCount}
            </Text>
          </View>
        )}
      </Chip>
      <Chip
        isFloating
        icon="basket"
        iconColor="table"
        label={t('filters.picnic')}
        isChecked={hasPicnicPreset(filters)}
        onPress={() => useFiltersStore.setState(togglePicnicPreset)}
      />
      <Chip
        isFloating
        icon={SPOT_FEATURE_ICONS.shaded}
        iconColor="primary"
        label={t('features.shaded')}
        isChecked={isShaded}
        onPress={() => useFiltersStore.setState({ sunExposure: isShaded ? 'any' : 'shaded' })}
      />
      <TypeChips
        isFloating
        options={SPOT_TYPES}
        selection={filters.types}
        onChange={(types) => useFiltersStore.setState({ types })}
      />
    </ScrollView>
  );
}
