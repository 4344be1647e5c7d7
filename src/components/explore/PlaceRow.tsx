import type { Place } from '@gingham/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface PlaceRowProps {
  place: Place;
  onPress: () => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps): ReactNode {
  const isPark = place.kind === 'park';
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-1">
      <IconTile
        icon={isPark ? 'leaf-outline' : 'business-outline'}
        color={isPark ? 'primary' : 'neutral'}
        size={44}
      />
      <View className="flex-1">
        <Text variant="row">{place.name}</Text>
        <Text variant="caption">{[place.region, place.country].filter(Boolean).join(', ')}</Text>
      </View>
    </Touchable>
  );
}
