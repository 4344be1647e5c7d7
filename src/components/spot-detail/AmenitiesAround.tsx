import type { Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPOT_TYPE_ICONS } from '@/constants/spot-icons';
import { useAmenitiesAround } from '@/hooks/useAmenitiesAround';
import { useDistanceFormatter } from '@/hooks/useDistance';
import { useRootNavigation } from '@/hooks/useRootNavigation';

interface AmenitiesAroundProps {
  spot: Spot;
}

export function AmenitiesAround({ spot }: AmenitiesAroundProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatMetres = useDistanceFormatter();
  const amenities = useAmenitiesAround(spot);
  if (amenities.length === 0) return null;

  return (
    <Section title={t('around.title')} footnote={t('around.hint')}>
      <View className="flex-row flex-wrap gap-2">
        {amenities.map(({ spotId, type, distanceM }) => (
          <Touchable
            key={type}
            onPress={() => navigation.push('SpotDetail', { spotId })}
            containerClassName="min-w-[30%] grow"
            className="flex-row items-center gap-2 rounded-lg border border-line bg-card p-2.5"
          >
            <IconTile icon={SPOT_TYPE_ICONS[type]} color={type} size={36} />
            <View>
              <Text variant="caption">{t(`amenities.${type}`)}</Text>
              <Text variant="label">{formatMetres(distanceM)}</Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}
