import { listSpotFeatures, type Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPOT_FEATURE_ICONS } from '@/constants/spot-icons';
import { useDistanceLabel } from '@/hooks/useDistance';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { mergeClasses } from '@/utils/class-names';
import { getSpotTitle } from '@/utils/spot-title';

import { SpotThumbnail } from './SpotThumbnail';

interface SpotRowProps extends Pick<
  TouchableProps,
  'className' | 'containerClassName' | 'isFloating'
> {
  spot: Spot;
  hasChevron?: boolean;
}

export function SpotRow({ spot, hasChevron = true, className, ...props }: SpotRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const distanceLabel = useDistanceLabel(spot);
  const title = getSpotTitle(spot, t);
  const features = listSpotFeatures(spot);
  // A spot without a name already has its type as its title.
  const subtitleParts = [spot.name && t(`spotTypes.${spot.type}`), distanceLabel].filter(Boolean);
  const featureLabels = features.map((feature) => t(`features.${feature}`));

  return (
    <Touchable
      aria-label={[title, ...subtitleParts, ...featureLabels].join(', ')}
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
      className={mergeClasses('flex-row items-center gap-3', className)}
      {...props}
    >
      <SpotThumbnail spot={spot} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {subtitleParts.length > 0 && <Text variant="caption">{subtitleParts.join(' · ')}</Text>}
        {features.length > 0 && (
          <View className="flex-row flex-wrap gap-2 pt-0.5">
            {features.map((feature) => (
              <Icon key={feature} name={SPOT_FEATURE_ICONS[feature]} size={17} color="primary" />
            ))}
          </View>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}
