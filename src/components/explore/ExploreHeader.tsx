import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { PASS_THROUGH } from '@/theme/effects';

import { FilterChipBar } from './FilterChipBar';
import { SearchPill } from './SearchPill';

interface ExploreHeaderProps {
  isTruncated: boolean;
}

export const ExploreHeader = memo(function ExploreHeader({
  isTruncated,
}: ExploreHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[PASS_THROUGH, { paddingTop: insets.top + 8 }]}>
      <SearchPill />
      <FilterChipBar />
      <View className="items-center gap-2 px-4" style={PASS_THROUGH}>
        <OfflineBanner />
        {isTruncated && <OverlayLabel text={t('map.zoomIn')} />}
      </View>
    </View>
  );
});
