import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

/** Replaces the map in a development build without a Google Maps key. A release requires one. */
export function MissingKeyMapView(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-surface p-8">
      <Text className="text-center font-normal text-body text-muted">{t('map.missingKey')}</Text>
    </View>
  );
}
