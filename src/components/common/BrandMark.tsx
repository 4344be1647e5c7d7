import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import logo from '../../../assets/logo.png';

const LOGO_SIZE = 88;

export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2">
      <Image source={logo} accessibilityLabel="" style={{ width: LOGO_SIZE, height: LOGO_SIZE }} />
      <Text variant="title">{t('common.appName')}</Text>
    </View>
  );
}
