import { listSpotFeatures, type Spot, SPOT_DETAILS } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { SPOT_DETAIL_ICONS, SPOT_FEATURE_ICONS, SPOT_TYPE_ICONS } from '@/constants/spot-icons';
import { useDistanceLabel } from '@/hooks/useDistance';
import { getSpotTitle } from '@/utils/spot-title';

interface SpotSummaryProps {
  spot: Spot;
}

export function SpotSummary({ spot }: SpotSummaryProps): ReactNode {
  const { t } = useTranslation();
  const distance = useDistanceLabel(spot);
  const features = listSpotFeatures(spot);
  const knownDetails = SPOT_DETAILS.filter((detail) => spot[detail] !== null);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          color={spot.type}
          icon={SPOT_TYPE_ICONS[spot.type]}
          label={t(`spotTypes.${spot.type}`)}
        />
        {distance !== null && <Text variant="caption">{t('spot.distance', { distance })}</Text>}
      </View>
      <Text headingLevel={1} variant="heading">
        {getSpotTitle(spot, t)}
      </Text>
      {spot.description !== null && <Text selectable>{spot.description}</Text>}
      {features.length + knownDetails.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {features.map((feature) => (
            <Badge
              key={feature}
              icon={SPOT_FEATURE_ICONS[feature]}
              label={t(`features.${feature}`)}
            />
          ))}
          {knownDetails.map((detail) => (
            <Badge
              key={detail}
              color="neutral"
              icon={SPOT_DETAIL_ICONS[detail]}
              label={t(`details.${detail}.${spot[detail] ? 'yes' : 'no'}`)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
