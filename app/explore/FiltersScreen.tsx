import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterFields } from '@/components/filters/FilterFields';
import { Footer } from '@/components/layout/Footer';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { useActiveFilters } from '@/hooks/useActiveFilters';
import { useFiltersStore } from '@/stores/filters.store';
import type { RootScreenProps } from '@/types/navigation.types';
import { EMPTY_FILTER_STATE, type FilterState } from '@/utils/filters';

export function FiltersScreen({ navigation }: RootScreenProps<'Filters'>): ReactNode {
  const { t } = useTranslation();
  const [pendingFilters, setPendingFilters] = useState(useActiveFilters());

  function applyFilters(filters: FilterState): void {
    useFiltersStore.setState(filters);
    navigation.goBack();
  }

  return (
    <Sheet title={t('filters.title')}>
      <ScrollBody>
        <FilterFields
          filters={pendingFilters}
          onChange={(changes) => setPendingFilters({ ...pendingFilters, ...changes })}
        />
      </ScrollBody>
      <Footer>
        <Button
          variant="secondary"
          label={t('filters.reset')}
          onPress={() => applyFilters(EMPTY_FILTER_STATE)}
        />
        <Button label={t('filters.apply')} onPress={() => applyFilters(pendingFilters)} />
      </Footer>
    </Sheet>
  );
}
