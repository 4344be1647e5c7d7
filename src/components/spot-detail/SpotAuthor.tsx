import { isImportedSpot, OSM_COPYRIGHT_URL, OSM_CREDIT, type Spot } from '@gingham/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openExternalUrl } from '@/services/links.service';
import { formatDate } from '@/utils/dates';

interface SpotAuthorProps {
  spot: Spot;
}

export function SpotAuthor({ spot }: SpotAuthorProps): ReactNode {
  const { t, i18n } = useTranslation();
  const isImported = isImportedSpot(spot);
  const byline = (
    <View className="flex-1">
      <Text variant="row">{isImported ? OSM_CREDIT : spot.authorName}</Text>
      <Text variant="caption">
        {t('spot.added', { date: formatDate(spot.createdAt, i18n.language) })}
      </Text>
    </View>
  );

  return isImported ? (
    <Touchable
      role="link"
      onPress={() => openExternalUrl(OSM_COPYRIGHT_URL)}
      className="flex-row items-center gap-3"
    >
      <IconTile icon="map-outline" size={44} />
      {byline}
    </Touchable>
  ) : (
    <View className="flex-row items-center gap-3">
      <Avatar name={spot.authorName} />
      {byline}
    </View>
  );
}
