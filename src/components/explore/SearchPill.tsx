import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function SearchPill(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Touchable
      isFloating
      onPress={() => navigation.navigate('Search')}
      containerClassName="mx-4"
      className="min-h-12 flex-row items-center gap-2.5 rounded-full bg-card px-4"
    >
      <Icon name="search-outline" color="muted" />
      <Text numberOfLines={1} className="flex-1 text-muted">
        {t('search.placeholder')}
      </Text>
    </Touchable>
  );
}
