import { AMENITY_TYPES, LIMITS, SPOT_ATTRIBUTES, SPOT_TYPES, SUN_FILTERS } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPOT_FEATURE_ICONS } from '@/constants/spot-icons';
import { useDistanceFormatter } from '@/hooks/useDistance';
import { type FilterState, toggleItem } from '@/utils/filters';

import { ChipSection } from './ChipSection';
import { NearbyFilter } from './NearbyFilter';
import { TypeChips } from './TypeChips';

interface FilterFieldsProps {
  filters: FilterState;
  onChange: (changes: Partial<FilterState>) => void;
}

export function FilterFields({ filters, onChange }: FilterFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatMetres = useDistanceFormatter();
  return (
    <>
      <ChipSection title={t('fields.type')}>
        <TypeChips
          options={SPOT_TYPES}
          selection={filters.types}
          onChange={(types) => onChange({ types })}
        />
      </ChipSection>
      <Section title={t('fields.sunExposure')}>
        <SegmentedControl
          label={t('fields.sunExposure')}
          options={SUN_FILTERS}
          value={filters.sunExposure}
          getOptionLabel={(option) =>
            option === 'any' ? t('filters.any') : t(`features.${option}`)
          }
          onChange={(sunExposure) => onChange({ sunExposure })}
        />
      </Section>
      <ChipSection title={t('filters.mustHave')}>
        {SPOT_ATTRIBUTES.map((attribute) => (
          <Chip
            key={attribute}
            icon={SPOT_FEATURE_ICONS[attribute]}
            label={t(`features.${attribute}`)}
            isChecked={filters.attributes.includes(attribute)}
            onPress={() => onChange({ attributes: toggleItem(filters.attributes, attribute) })}
          />
        ))}
      </ChipSection>
      <NearbyFilter
        radiusKm={filters.nearbyRadiusKm}
        onChange={(nearbyRadiusKm) => onChange({ nearbyRadiusKm })}
      />
      <ChipSection
        title={t('filters.closeTo')}
        footnote={t('filters.closeToHint', { distance: formatMetres(LIMITS.nearRadiusM) })}
      >
        <TypeChips
          options={AMENITY_TYPES}
          selection={filters.near}
          getLabel={(type) => t(`filters.amenities.${type}`)}
          onChange={(near) => onChange({ near })}
        />
      </ChipSection>
    </>
  );
}
