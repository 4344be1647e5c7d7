import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useRootNavigation } from '@/hooks/useRootNavigation';

interface NavigationHeaderProps {
  title: string;
}

export function NavigationHeader({ title }: NavigationHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />

      <Text headingLevel={1} variant="subheading" className="flex-1">
        {title}
      </Text>
    </View>
  );
}
