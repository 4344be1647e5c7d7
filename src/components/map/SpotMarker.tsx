import type { Spot } from '@gingham/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SPOT_TYPE_ICONS } from '@/constants/spot-icons';
import { useTheme } from '@/hooks/useTheme';
import { getPlatform } from '@/platform/platform';

const APPEARANCES = {
  normal: { size: 44, iconSize: 18, haloAlpha: '00', zIndex: 1 },
  selected: { size: 60, iconSize: 26, haloAlpha: '4D', zIndex: 3 },
};

interface SpotMarkerProps {
  spot: Spot;
  isSelected?: boolean;
  onPress: (spotId: string) => void;
}

export const SpotMarker = memo(function SpotMarker({
  spot,
  isSelected = false,
  onPress,
}: SpotMarkerProps): ReactNode {
  const { MapMarker } = getPlatform();
  const color = useTheme().palette[spot.type];
  const { size, iconSize, haloAlpha, zIndex } = APPEARANCES[isSelected ? 'selected' : 'normal'];
  return (
    <MapMarker
      lat={spot.lat}
      lng={spot.lng}
      size={size}
      zIndex={zIndex}
      testID={spot.name ?? spot.type}
      onPress={() => onPress(spot.id)}
    >
      <View className="flex-1 rounded-full p-1" style={{ backgroundColor: color + haloAlpha }}>
        <View
          className="flex-1 items-center justify-center rounded-full border-2 border-background"
          style={{ backgroundColor: color }}
        >
          <Icon name={SPOT_TYPE_ICONS[spot.type]} size={iconSize} color="on-primary" />
        </View>
      </View>
    </MapMarker>
  );
});
