import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationHint } from '@/components/common/LocationHint';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DEFAULT_NEARBY_RADIUS_KM, NEARBY_RADII_KM } from '@/constants/map';
import { useDistanceFormatter } from '@/hooks/useDistance';
import { useLocationStore } from '@/stores/location.store';

interface NearbyFilterProps {
  radiusKm: number | null;
  onChange: (radiusKm: number | null) => void;
}

export function NearbyFilter({ radiusKm, onChange }: NearbyFilterProps): ReactNode {
  const { t } = useTranslation();
  const hasPosition = useLocationStore((state) => state.position !== null);
  const formatMetres = useDistanceFormatter();

  return (
    <View className="gap-2">
      <SwitchRow
        label={t('filters.nearbyOnly')}
        isOn={radiusKm !== null}
        isDisabled={!hasPosition}
        onChange={(isOn) => onChange(isOn ? DEFAULT_NEARBY_RADIUS_KM : null)}
      />
      {!hasPosition && <LocationHint message={t('filters.locationHint')} />}
      {radiusKm !== null && (
        <SegmentedControl<number>
          label={t('filters.radius')}
          options={NEARBY_RADII_KM}
          value={radiusKm}
          getOptionLabel={(option) => formatMetres(option * 1000, 0)}
          onChange={onChange}
        />
      )}
    </View>
  );
}
