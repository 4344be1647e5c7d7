import type { Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { useChangeFavourite, useIsFavourite } from '@/hooks/useFavourites';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useShareAction } from '@/hooks/useShareAction';
import { triggerHaptic } from '@/services/haptics.service';
import { shareSpot } from '@/services/share.service';
import { PASS_THROUGH } from '@/theme/effects';

interface SpotToolbarProps {
  spot: Spot;
}

export function SpotToolbar({ spot }: SpotToolbarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const isFavourite = useIsFavourite(spot.id);
  const changeFavourite = useChangeFavourite();
  const { startSharing } = useShareAction(() => shareSpot(spot));

  function toggleFavourite(): void {
    triggerHaptic();
    changeFavourite.run({ spotId: spot.id, isFavourite: !isFavourite });
  }

  return (
    <View
      className="absolute inset-x-4 z-10 flex-row gap-2.5"
      style={[PASS_THROUGH, { top: insets.top + 8 }]}
    >
      <IconButton
        variant="floating"
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigation.goBack}
        className="mr-auto"
      />
      <IconButton
        variant="floating"
        icon="share-outline"
        label={t('share.action')}
        onPress={startSharing}
      />
      <IconButton
        variant="floating"
        icon={isFavourite ? 'heart' : 'heart-outline'}
        color={isFavourite ? 'danger' : 'foreground'}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
        onPress={toggleFavourite}
      />
    </View>
  );
}
